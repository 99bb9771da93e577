import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stateStyles } from '../../../shared/components/buttons/Touchable';
import { GradientFill } from '../../../shared/components/display/GradientFill';
import { Icon, type IconName } from '../../../shared/components/display/Icon';
import { ThemedText } from '../../../shared/components/display/ThemedText';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import {
  createThemedStyles,
  useColors,
} from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useTouchDown } from '../../../shared/touch/useTouchDown';

interface NextStepButtonProps {
  label: string;
  icon: IconName;
  detail?: string;
  /** The button's share of the window height. */
  heightShare: number;
  isDisabled: boolean;
  onTouchDown(timestampMs: number): void;
}

/** The button that fills the bottom of the screen, so that it can be hit without looking. */
export function NextStepButton({
  label,
  icon,
  detail,
  heightShare,
  isDisabled,
  onTouchDown,
}: NextStepButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useScreenMetrics();
  const { isPressed, viewProps } = useTouchDown({ isDisabled, onTouchDown });
  return (
    <View
      {...viewProps}
      aria-label={label}
      accessibilityHint={detail}
      style={[
        styles.button,
        { height: height * heightShare, paddingBottom: insets.bottom },
        isPressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <GradientFill colors={colors.primaryGradient} />
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color="onPrimary" />
      </View>
      <ThemedText
        size="display"
        weight="extraBold"
        color="onPrimary"
        align="center"
      >
        {label}
      </ThemedText>
      {!!detail && (
        <ThemedText
          size="title"
          weight="semiBold"
          color="onPrimary"
          align="center"
          numberOfLines={2}
        >
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.primary,
    pointerEvents: 'box-only',
  },
  iconCircle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimarySoft,
  },
}));
