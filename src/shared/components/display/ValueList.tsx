import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../i18n/localizer';
import type { LabeledValue } from '../../i18n/studyTexts';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { DetailText, ThemedText } from './ThemedText';

export function ValueList({
  rows,
  maxLineCount,
}: {
  rows: LabeledValue[];
  maxLineCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {rows.map(({ label, value, detail, isTotal }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={joinDetails(`${label}: ${value}`, detail)}
          style={[styles.row, isTotal && styles.totalRow]}
        >
          <View style={layout.fill}>
            <ThemedText
              weight={isTotal ? 'semiBold' : 'regular'}
              color={isTotal || detail ? 'text' : 'textSecondary'}
              numberOfLines={maxLineCount}
            >
              {label}
            </ThemedText>
            {!!detail && <DetailText size="caption">{detail}</DetailText>}
          </View>
          <ThemedText weight={isTotal ? 'extraBold' : 'semiBold'} isFigure>
            {value}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  totalRow: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
