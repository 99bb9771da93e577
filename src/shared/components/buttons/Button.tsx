import type { ReactElement } from 'react';
import type { TextColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import {
  FIELD_HEIGHT,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import { GradientFill } from '../display/GradientFill';
import { Icon, type IconName } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'dashed';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
  dashed: 'accent',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Takes a share of the free width of its row. */
  isGrowing?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isGrowing,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        styles[variant],
        isGrowing && styles.growing,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <GradientFill colors={colors.primaryGradient} />
      )}
      {icon && <Icon name={icon} color={color} />}
      <ThemedText
        weight="semiBold"
        color={color}
        align="center"
        style={layout.shrink}
      >
        {touchableProps.label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: FIELD_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  growing: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  danger: { backgroundColor: colors.dangerSoft },
  link: { minHeight: TOUCH_TARGET_SIZE },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
}));
