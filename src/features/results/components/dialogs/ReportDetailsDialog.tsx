import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Study } from '../../../../domain/study/types';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import { createTextField } from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';

interface ReportDetailsDialogProps {
  study: Study;
  onSave(fields: Partial<Study>): void;
  onClose(): void;
}

export function ReportDetailsDialog({
  study,
  onSave,
  onClose,
}: ReportDetailsDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useValidatedForm(
    z.object({
      observer: createTextField('nameLength', localizer),
      notes: createTextField('noteLength', localizer),
    }),
    {
      observer: study.observer ?? '',
      notes: study.notes ?? '',
    },
  );
  return (
    <FormDialog
      form={form}
      title={t('results.reportDetails')}
      subtitle={t('results.reportDetailsHint')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <ControlledField
        form={form}
        name="observer"
        label={t('study.observer')}
        autoCapitalize="words"
      />
      <ControlledField
        form={form}
        name="notes"
        label={t('study.notes')}
        multiline
      />
    </FormDialog>
  );
}
