import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import { createTextField } from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';

interface NoteDialogProps {
  note: string;
  onSave(note: string): void;
  onClose(): void;
}

export function NoteDialog({
  note,
  onSave,
  onClose,
}: NoteDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useValidatedForm(
    z.object({ note: createTextField('noteLength', localizer) }),
    { note },
  );
  return (
    <FormDialog
      form={form}
      title={t('study.interruption')}
      onSubmit={values => onSave(values.note)}
      onClose={onClose}
    >
      <ControlledField
        form={form}
        name="note"
        label={t('study.note')}
        placeholder={t('results.notePlaceholder')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
