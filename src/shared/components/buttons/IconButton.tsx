import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Icon, type IconName } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Draws no background, for use inside a row. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  isPlain,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, !isPlain && styles.filled, style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={isPlain ? 18 : 20}
        color={isPlain ? 'textSecondary' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
}));
