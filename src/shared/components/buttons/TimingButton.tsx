import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { TextColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTouchDown } from '../../touch/useTouchDown';
import { Icon, type IconName } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';
import { stateStyles } from './Touchable';

interface TimingButtonProps {
  label: string;
  icon: IconName;
  color?: TextColor;
  /** `stacked` puts a small label below the icon, and `large` uses larger type. */
  variant?: 'regular' | 'stacked' | 'large';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onTouchDown(timestampMs: number): void;
}

const LABEL_SIZES = {
  regular: 'body',
  stacked: 'caption',
  large: 'heading',
} as const;

/** A button that acts when the finger lands, and ignores a bounce. */
export function TimingButton({
  label,
  icon,
  color = 'text',
  variant = 'regular',
  isDisabled,
  style,
  onTouchDown,
}: TimingButtonProps): ReactElement {
  const styles = useStyles();
  const { isPressed, viewProps } = useTouchDown({ isDisabled, onTouchDown });
  return (
    <View
      {...viewProps}
      aria-label={label}
      style={[
        styles.button,
        variant === 'stacked' && styles.stacked,
        style,
        isPressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
      <ThemedText
        size={LABEL_SIZES[variant]}
        weight={variant === 'large' ? 'extraBold' : 'semiBold'}
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.field,
    pointerEvents: 'box-only',
  },
  stacked: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: 6,
  },
}));
