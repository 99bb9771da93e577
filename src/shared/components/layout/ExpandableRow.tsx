import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/localizer';
import { layout } from '../../theme/layout';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { DetailText, ThemedText } from '../display/ThemedText';

interface ExpandableRowProps {
  title: string;
  value: string;
  warning?: string;
  note?: string;
  bar: ReactNode;
  /** The details that a tap shows. */
  children: ReactNode;
}

export function ExpandableRow({
  title,
  value,
  warning,
  note,
  bar,
  children,
}: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        label={joinDetails(title, value, warning, note)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={layout.wrappingRow}>
          <ThemedText style={layout.shrink}>{title}</ThemedText>
          <View style={layout.rowEnd}>
            {!!warning && (
              <View>
                <Badge tone="warning" label={warning} />
              </View>
            )}
            <ThemedText isFigure weight="semiBold">
              {value}
            </ThemedText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </View>
        </View>
        {bar}
        {!!note && <DetailText size="caption">{note}</DetailText>}
      </Touchable>
      {isExpanded && <View style={styles.details}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
