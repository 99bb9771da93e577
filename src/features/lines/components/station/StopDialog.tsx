import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { RANGES } from '../../../../domain/limits';
import { STOP_TRIGGERS, type PlannedStop } from '../../../../domain/line/types';
import { formatDurationInput } from '../../../../domain/time/formatDuration';
import { MS_PER_HOUR } from '../../../../domain/time/units';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { SegmentedControl } from '../../../../shared/components/inputs/SegmentedControl';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import {
  createDurationField,
  createIntegerField,
  createTextField,
} from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { layout } from '../../../../shared/theme/layout';

interface StopDialogProps {
  stop?: PlannedStop;
  onSave(stop: Omit<PlannedStop, 'id'>): void;
  onClose(): void;
}

export function StopDialog({
  stop,
  onSave,
  onClose,
}: StopDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const baseSchema = z.object({
    name: createTextField('nameLength', localizer).transform(
      name => name || t('line.plannedStop'),
    ),
    durationMs: createDurationField(RANGES.stopDurationMs, 'min', localizer),
  });
  const form = useValidatedForm(
    z.discriminatedUnion('trigger', [
      baseSchema.extend({
        trigger: z.literal('parts'),
        interval: createIntegerField(RANGES.stopIntervalParts, localizer),
      }),
      baseSchema.extend({
        trigger: z.literal('time'),
        interval: createDurationField(
          RANGES.stopIntervalMs,
          'min',
          localizer,
        ).transform(intervalMs => intervalMs / MS_PER_HOUR),
      }),
    ]),
    stop
      ? {
          name: stop.name,
          trigger: stop.trigger,
          interval:
            stop.trigger === 'parts'
              ? String(stop.interval)
              : formatDurationInput(
                  stop.interval * MS_PER_HOUR,
                  'min',
                  language,
                ),
          durationMs: formatDurationInput(stop.durationMs, 'min', language),
        }
      : { name: '', trigger: 'parts', interval: '', durationMs: '' },
  );
  const { field: triggerField } = useController({
    control: form.control,
    name: 'trigger',
  });

  return (
    <FormDialog
      form={form}
      title={t('line.plannedStop')}
      subtitle={t('lines.stopHint')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <ControlledField
        form={form}
        name="name"
        label={t('lines.stopName')}
        placeholder={t('lines.stopNamePlaceholder')}
      />
      <SegmentedControl
        isLabelHidden
        label={t('lines.trigger')}
        values={STOP_TRIGGERS}
        selectedValue={triggerField.value}
        getLabel={trigger => t(`lines.triggers.${trigger}`)}
        onSelect={trigger => triggerField.onChange(trigger)}
      />
      <View style={layout.fieldRow}>
        <ControlledField
          form={form}
          name="durationMs"
          flex={1}
          label={t('common.duration')}
          timeUnit="min"
        />
        {triggerField.value === 'time' ? (
          <ControlledField
            form={form}
            name="interval"
            flex={1}
            label={t('lines.afterEvery')}
            timeUnit="min"
          />
        ) : (
          <ControlledField
            form={form}
            name="interval"
            flex={1}
            label={t('lines.afterEvery')}
            suffix={t('line.parts')}
            inputMode="numeric"
          />
        )}
      </View>
    </FormDialog>
  );
}
