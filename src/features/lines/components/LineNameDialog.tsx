import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../../shared/components/dialogs/FormDialog';
import { ControlledField } from '../../../shared/forms/ControlledField';
import { createNameField } from '../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';

interface LineNameDialogProps {
  title: string;
  name: string;
  onSave(name: string): void;
  onClose(): void;
}

export function LineNameDialog({
  title,
  name,
  onSave,
  onClose,
}: LineNameDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useValidatedForm(
    z.object({ name: createNameField(localizer) }),
    { name },
  );
  return (
    <FormDialog
      form={form}
      title={title}
      onSubmit={values => onSave(values.name)}
      onClose={onClose}
    >
      <ControlledField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('lines.namePlaceholder')}
        autoFocus
      />
    </FormDialog>
  );
}
