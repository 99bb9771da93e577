import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/localizer';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { DetailText, ThemedText } from '../display/ThemedText';
import { Touchable } from './Touchable';

interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** A figure that replaces the chevron. */
  value?: string;
  /** A second control, after the row's own touch target. */
  secondaryAction?: ReactNode;
  onPress(): void;
}

export function ActionRow({
  title,
  subtitle,
  icon,
  tone,
  isSelected,
  isDisabled,
  value,
  secondaryAction,
  onPress,
}: ActionRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  return (
    <View style={styles.container}>
      <Touchable
        role={isOption ? 'radio' : 'button'}
        aria-checked={isSelected}
        label={joinDetails(title, subtitle, value)}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.row, !secondaryAction && styles.fullRow]}
      >
        {icon && <IconTile icon={icon} tone={tone} />}
        <View style={layout.fill}>
          <ThemedText
            weight="semiBold"
            color={tone === 'danger' ? 'danger' : 'text'}
            numberOfLines={3}
          >
            {title}
          </ThemedText>
          {!!subtitle && <DetailText>{subtitle}</DetailText>}
        </View>
        {!!value && (
          <ThemedText isFigure weight="semiBold">
            {value}
          </ThemedText>
        )}
        {isOption && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            size={20}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        )}
        {!isOption && !value && !secondaryAction && (
          <Icon name="chevron-right" />
        )}
      </Touchable>
      {secondaryAction}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  fullRow: { paddingRight: spacing.md },
});
