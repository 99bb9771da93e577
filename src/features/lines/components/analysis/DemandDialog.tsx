import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { RANGES } from '../../../../domain/limits';
import { calculateTaktMs } from '../../../../domain/line/lineAnalysis';
import type { Demand } from '../../../../domain/line/types';
import { formatDurationInput } from '../../../../domain/time/formatDuration';
import type { TimeUnit } from '../../../../domain/time/units';
import { Button } from '../../../../shared/components/buttons/Button';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { ValueList } from '../../../../shared/components/display/ValueList';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import {
  createDurationField,
  createIntegerField,
  toFieldText,
} from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';

interface DemandDialogProps {
  demand: Demand | undefined;
  unit: TimeUnit;
  onSave(demand: Demand | undefined): void;
  onClose(): void;
}

export function DemandDialog({
  demand,
  unit,
  onSave,
  onClose,
}: DemandDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t, language, formatTimeWithUnit } = localizer;
  const schema = z.object({
    partsPerShift: createIntegerField(RANGES.partsPerShift, localizer),
    // A shift typed as "7:30" means hours, but would be read as m:ss.
    availableMs: z
      .string()
      .refine(
        text => text.split(':').length !== 2,
        t('validation.ambiguousShiftTime'),
      )
      .pipe(createDurationField(RANGES.availableMs, 'min', localizer)),
  });
  const form = useValidatedForm(schema, {
    partsPerShift: toFieldText(demand?.partsPerShift, localizer),
    availableMs: demand
      ? formatDurationInput(demand.availableMs, 'min', language)
      : '',
  });
  const typedDemand = schema.safeParse(
    useWatch({ control: form.control }),
  ).data;

  return (
    <FormDialog
      form={form}
      title={t('line.takt')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <ControlledField
        form={form}
        name="partsPerShift"
        label={t('line.demand')}
        suffix={t('line.parts')}
        inputMode="numeric"
      />
      <ControlledField
        form={form}
        name="availableMs"
        label={t('line.availableTime')}
        hint={t('lines.availableTimeHint')}
        timeUnit="min"
      />
      <ValueList
        rows={[
          {
            label: t('line.takt'),
            value: formatTimeWithUnit(
              typedDemand && calculateTaktMs(typedDemand),
              unit,
            ),
            isTotal: true,
          },
        ]}
      />
      {demand && (
        <Button
          variant="link"
          label={t('lines.removeTakt')}
          onPress={() => onSave(undefined)}
        />
      )}
    </FormDialog>
  );
}
