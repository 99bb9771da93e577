import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Step } from '../../../domain/study/types';
import { stateStyles } from '../../../shared/components/buttons/Touchable';
import { GradientFill } from '../../../shared/components/display/GradientFill';
import { Icon } from '../../../shared/components/display/Icon';
import { ThemedText } from '../../../shared/components/display/ThemedText';
import {
  createThemedStyles,
  useColors,
} from '../../../shared/theme/ThemeContext';
import { radii, spacing, type TextSize } from '../../../shared/theme/tokens';
import { useTouchDown } from '../../../shared/touch/useTouchDown';

interface StepButtonProps {
  step: Step;
  textSize: TextSize;
  isRunning: boolean;
  /** True if the step already has a time in the open cycle. */
  isTimed: boolean;
  isDisabled: boolean;
  onTouchDown(timestampMs: number): void;
}

export function StepButton({
  step,
  textSize,
  isRunning,
  isTimed,
  isDisabled,
  onTouchDown,
}: StepButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isPressed, viewProps } = useTouchDown({ isDisabled, onTouchDown });
  return (
    <View
      {...viewProps}
      role="radio"
      aria-checked={isRunning}
      aria-label={step.name}
      style={[
        styles.button,
        isRunning && styles.running,
        isPressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      {isRunning && <GradientFill colors={colors.primaryGradient} />}
      <ThemedText
        size={textSize}
        weight="semiBold"
        color={isRunning ? 'onPrimary' : 'text'}
        align="center"
        numberOfLines={textSize === 'small' ? 2 : 3}
      >
        {step.name}
      </ThemedText>
      {(isRunning || isTimed) && (
        <View style={styles.mark}>
          <Icon
            name={isRunning ? 'play' : 'check'}
            size={14}
            color={isRunning ? 'onPrimary' : 'success'}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'box-only',
  },
  running: { borderColor: colors.primary, backgroundColor: colors.primary },
  mark: { position: 'absolute', top: 6, right: 6 },
}));
