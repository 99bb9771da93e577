import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View
        style={[styles.iconCircle, { backgroundColor: colors[`${tone}Soft`] }]}
      >
        <Icon name={icon} size={38} color={tone} />
      </View>
      <ThemedText role="heading" size="title" weight="extraBold" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
