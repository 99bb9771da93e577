import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  textSizes,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';

export interface ThemedInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input without a frame. */
export function ThemedInput({
  label,
  style,
  ...inputProps
}: ThemedInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={colors.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes.body.fontSize,
  },
}));
