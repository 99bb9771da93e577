import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { UNIT_LABELS, type InputUnit } from '../../domain/time/units';
import { TextField, type TextFieldProps } from '../components/inputs/TextField';
import type { ValidatedForm } from './useValidatedForm';

/** A time can contain a colon, which the number pads lack. */
const TIME_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

interface ControlledFieldProps<
  Input extends FieldValues,
  Output,
> extends TextFieldProps {
  form: ValidatedForm<Input, Output>;
  name: FieldPathByValue<Input, string>;
  /** Makes this a time field that names the unit. */
  timeUnit?: InputUnit;
}

export function ControlledField<Input extends FieldValues, Output>({
  form,
  name,
  timeUnit,
  ...fieldProps
}: ControlledFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...(timeUnit && {
        suffix: UNIT_LABELS[timeUnit],
        keyboardType: TIME_KEYBOARD,
        autoCorrect: false,
      })}
      {...fieldProps}
    />
  );
}
