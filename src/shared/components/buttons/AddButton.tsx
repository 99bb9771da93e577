import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { GradientFill } from '../display/GradientFill';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 58;

/** The round button that floats over a list. */
export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <GradientFill colors={colors.primaryGradient} />
      <Icon name="plus" size={26} color="onPrimary" />
    </Touchable>
  );
}

/** A list footer that lets the last item scroll clear of the button. */
export function AddButtonSpacer(): ReactElement {
  return <View style={useStyles().spacer} />;
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  spacer: { height: BUTTON_SIZE },
}));
