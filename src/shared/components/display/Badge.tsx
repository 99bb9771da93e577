import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tone ? colors[`${tone}Soft`] : colors.field },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <ThemedText
        size="caption"
        weight="semiBold"
        color={tone ?? 'textSecondary'}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
