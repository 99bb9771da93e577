import type { ReactElement } from 'react';
import { z } from 'zod';
import { RANGES } from '../../../../domain/limits';
import { ALLOWANCE_KINDS, type Study } from '../../../../domain/study/types';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import {
  createIntegerField,
  createPercentField,
  makeOptional,
  toFieldText,
} from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import type { AllowanceFields } from '../../viewmodels/useStandardTimeViewModel';

interface AllowancesDialogProps {
  study: Study;
  onSave(fields: AllowanceFields): void;
  onClose(): void;
}

export function AllowancesDialog({
  study: { allowancePercents, partsPerCycle },
  onSave,
  onClose,
}: AllowancesDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const allowanceField = makeOptional(
    createPercentField(RANGES.allowancePercent, localizer),
  );
  const form = useValidatedForm(
    z.object({
      allowancePercents: z.object({
        delay: allowanceField,
        personal: allowanceField,
        rest: allowanceField,
      }),
      partsPerCycle: makeOptional(
        createIntegerField(RANGES.partsPerCycle, localizer),
      ),
    }),
    {
      allowancePercents: {
        delay: toFieldText(allowancePercents?.delay, localizer),
        personal: toFieldText(allowancePercents?.personal, localizer),
        rest: toFieldText(allowancePercents?.rest, localizer),
      },
      partsPerCycle: toFieldText(partsPerCycle, localizer),
    },
  );
  return (
    <FormDialog
      form={form}
      title={t('standardTime.allowances')}
      onSubmit={onSave}
      onClose={onClose}
    >
      {ALLOWANCE_KINDS.map(kind => (
        <ControlledField
          key={kind}
          form={form}
          name={`allowancePercents.${kind}`}
          label={t(`study.allowances.${kind}`)}
          placeholder="0"
          suffix="%"
          inputMode="decimal"
        />
      ))}
      <ControlledField
        form={form}
        name="partsPerCycle"
        label={t('study.partsPerCycle')}
        placeholder="1"
        inputMode="numeric"
      />
    </FormDialog>
  );
}
