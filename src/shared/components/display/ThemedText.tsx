import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import type { TextColor } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  textSizes,
  type FontWeight,
  type TextSize,
} from '../../theme/tokens';

interface ThemedTextProps extends TextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Uses tabular digits. */
  isFigure?: boolean;
  isStruck?: boolean;
}

export function ThemedText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isFigure,
  isStruck,
  allowFontScaling = true,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  // Android's maxFontSizeMultiplier does not cap the line height, so the text is scaled here.
  const scale = allowFontScaling
    ? Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE)
    : 1;
  const { fontSize, lineHeight } = textSizes[size];
  const colors = useColors();
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles[size],
        scale !== 1 && {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        styles[weight],
        align && styles[align],
        isFigure && styles.figure,
        isStruck && styles.struck,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Secondary text: labels, subtitles and explanations. */
export function DetailText(props: ThemedTextProps): ReactElement {
  return <ThemedText size="small" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  ...textSizes,
  regular: { fontFamily: fontFamilies.regular },
  semiBold: { fontFamily: fontFamilies.semiBold },
  extraBold: { fontFamily: fontFamilies.extraBold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figure: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
