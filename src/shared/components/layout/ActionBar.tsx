import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { InlineError } from '../feedback/InlineError';

interface ActionBarProps {
  /** Why the last action failed. */
  error?: string | null;
  children: ReactNode;
}

/** Holds a screen's main buttons under the thumb. */
export function ActionBar({ error, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) },
      ]}
    >
      <InlineError message={error} />
      <View style={layout.wrappingRow}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
