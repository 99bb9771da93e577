import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FIELD_HEIGHT, radii, spacing } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { DetailText, ThemedText } from '../display/ThemedText';

interface SelectButtonProps {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A field that shows its value and opens a list of choices. */
export function SelectButton({
  label,
  isLabelHidden,
  value,
  style,
  onPress,
}: SelectButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.compactStack, style]}>
      {!isLabelHidden && <DetailText aria-hidden>{label}</DetailText>}
      <Touchable
        label={`${label}: ${value}`}
        onPress={onPress}
        style={styles.button}
      >
        <ThemedText weight="semiBold" numberOfLines={1} style={layout.shrink}>
          {value}
        </ThemedText>
        <Icon name="chevron-down" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
}));
