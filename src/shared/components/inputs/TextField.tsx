import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FIELD_HEIGHT, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../display/Icon';
import { DetailText } from '../display/ThemedText';
import { InlineError } from '../feedback/InlineError';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';

export interface TextFieldProps extends ThemedInputProps {
  isLabelHidden?: boolean;
  icon?: IconName;
  /** The unit of the value. */
  suffix?: string;
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  /** The field's share of the width of its row. */
  flex?: number;
}

export function TextField({
  isLabelHidden,
  icon,
  suffix,
  accessory,
  hint,
  error,
  flex,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[layout.compactStack, { flex }]}>
      {!isLabelHidden && (
        <DetailText aria-hidden>{inputProps.label}</DetailText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
          !!accessory && styles.withAccessory,
        ]}
      >
        {icon && <Icon name={icon} />}
        <ThemedInput
          accessibilityHint={suffix}
          style={[inputProps.multiline && styles.multiline, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {!!suffix && <DetailText weight="semiBold">{suffix}</DetailText>}
        {accessory}
      </View>
      <InlineError message={error} />
      {!!hint && <DetailText size="caption">{hint}</DetailText>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
  withAccessory: { paddingRight: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
