import type { ReactElement } from 'react';
import { z } from 'zod';
import { RANGES } from '../../../../domain/limits';
import type { Accuracy } from '../../../../domain/statistics/accuracy';
import { getTargetAccuracyPercent } from '../../../../domain/statistics/cycleTotals';
import type { StudyAnalysis } from '../../../../domain/statistics/studyAnalysis';
import type { Study } from '../../../../domain/study/types';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { ValueList } from '../../../../shared/components/display/ValueList';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import {
  createPercentField,
  toFieldText,
} from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { listAccuracyFigures } from '../../../../shared/i18n/studyTexts';

interface AccuracyDialogProps {
  analysis: StudyAnalysis;
  accuracy: Accuracy | null;
  onSave(fields: Partial<Study>): void;
  onClose(): void;
}

export function AccuracyDialog({
  analysis,
  accuracy,
  onSave,
  onClose,
}: AccuracyDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useValidatedForm(
    z.object({
      targetAccuracyPercent: createPercentField(
        RANGES.targetAccuracyPercent,
        localizer,
      ),
    }),
    {
      targetAccuracyPercent: toFieldText(
        getTargetAccuracyPercent(analysis.study),
        localizer,
      ),
    },
  );
  return (
    <FormDialog
      form={form}
      title={t('results.accuracyTitle')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <ValueList rows={listAccuracyFigures(analysis, accuracy, localizer)} />
      <ControlledField
        form={form}
        name="targetAccuracyPercent"
        label={t('study.targetAccuracy')}
        hint={t('results.accuracyHint')}
        suffix="%"
        inputMode="decimal"
      />
    </FormDialog>
  );
}
