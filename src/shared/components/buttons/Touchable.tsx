import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  /** What a screen reader announces. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  isDisabled,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

export const stateStyles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
