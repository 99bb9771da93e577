import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { ValidatedForm } from '../../forms/useValidatedForm';
import { useLocalizer } from '../../i18n/LanguageContext';
import { Button } from '../buttons/Button';
import { Dialog, type DialogProps } from './Dialog';

interface FormDialogProps<
  Input extends FieldValues,
  Output,
> extends DialogProps {
  form: ValidatedForm<Input, Output>;
  /** Gets the valid values, after which the dialog closes. */
  onSubmit(values: Output): void;
}

export function FormDialog<Input extends FieldValues, Output>({
  form,
  title,
  onSubmit,
  onClose,
  ...dialogProps
}: FormDialogProps<Input, Output>): ReactElement {
  const { t } = useLocalizer();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = form.handleSubmit(values => {
    onClose();
    onSubmit(values);
  });
  return (
    <Dialog
      {...dialogProps}
      isScrimInactive={isDirty}
      title={isConfirmingDiscard ? t('common.discardTitle') : title}
      onClose={
        isDirty ? () => setIsConfirmingDiscard(!isConfirmingDiscard) : onClose
      }
      actions={
        isConfirmingDiscard ? (
          <>
            <Button
              isGrowing
              variant="secondary"
              label={t('common.keepEditing')}
              onPress={() => setIsConfirmingDiscard(false)}
            />
            <Button
              isGrowing
              variant="danger"
              label={t('common.discard')}
              onPress={onClose}
            />
          </>
        ) : (
          <>
            <Button
              isGrowing
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
            />
            <Button
              isGrowing
              icon="check"
              label={t('common.save')}
              onPress={submitForm}
            />
          </>
        )
      }
    />
  );
}
