import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** Draws a status strip on the leading edge. */
  stripTone?: Tone;
}

export function Card({
  stripTone,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {stripTone && (
        <View style={[styles.strip, { backgroundColor: colors[stripTone] }]} />
      )}
      {children}
    </View>
  );
}

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A card whose children are rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  strip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
  },
  rowGroup: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  separator: { height: 1, backgroundColor: colors.border },
}));
