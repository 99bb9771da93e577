import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { DetailText } from '../display/ThemedText';

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  values: readonly Value[];
  selectedValue: Value;
  style?: StyleProp<ViewStyle>;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  isLabelHidden,
  values,
  selectedValue,
  style,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.compactStack, style]}>
      {!isLabelHidden && <DetailText>{label}</DetailText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              label={getLabel(value)}
              onPress={() => onSelect(value)}
              style={styles.option}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <DetailText
                  weight="semiBold"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  numberOfLines={1}
                >
                  {getLabel(value)}
                </DetailText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 3,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm + 1,
  },
  selected: { backgroundColor: colors.primary },
}));
