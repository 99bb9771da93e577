import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { DetailText } from '../display/ThemedText';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice. */
export function Chip({
  label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <DetailText weight="semiBold" color={color}>
          {label}
        </DetailText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
