import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { RANGES } from '../../../domain/limits';
import type { ProcessStation } from '../../../domain/line/types';
import type { Failure } from '../../../domain/simulation/types';
import { formatDurationInput } from '../../../domain/time/formatDuration';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { FormDialog } from '../../../shared/components/dialogs/FormDialog';
import { ListDialog } from '../../../shared/components/dialogs/ListDialog';
import { SelectButton } from '../../../shared/components/inputs/SelectButton';
import { ControlledField } from '../../../shared/forms/ControlledField';
import { createDurationField } from '../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';

interface FailureDialogProps {
  failure: Failure | undefined;
  stations: ProcessStation[];
  periodH: number | null;
  onSave(failure: Failure): void;
  onClose(): void;
}

export function FailureDialog({
  failure,
  stations,
  periodH,
  onSave,
  onClose,
}: FailureDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const [isChoosingStation, setIsChoosingStation] = useState(false);
  const findStation = (stationId?: string): ProcessStation =>
    stations.find(({ id }) => id === stationId) ?? stations[0];
  const form = useValidatedForm(
    z.object({
      stationId: z.string(),
      startH: createDurationField(RANGES.failureStartMs, 'h', localizer)
        .transform(startMs => startMs / MS_PER_HOUR)
        .refine(
          startH => periodH === null || startH < periodH,
          t('simulation.startOutsidePeriod'),
        ),
      durationMin: createDurationField(
        RANGES.failureDurationMs,
        'min',
        localizer,
      ).transform(durationMs => durationMs / MS_PER_MINUTE),
    }),
    {
      stationId: findStation(failure?.stationId).id,
      startH: failure
        ? formatDurationInput(failure.startH * MS_PER_HOUR, 'h', language)
        : '',
      durationMin: failure
        ? formatDurationInput(
            failure.durationMin * MS_PER_MINUTE,
            'min',
            language,
          )
        : '',
    },
  );
  const { field: stationField } = useController({
    control: form.control,
    name: 'stationId',
  });

  if (isChoosingStation) {
    return (
      <ListDialog
        title={t('line.station')}
        items={stations}
        getKey={station => station.id}
        renderRow={station => (
          <ActionRow
            title={station.name}
            isSelected={station.id === stationField.value}
            onPress={() => {
              stationField.onChange(station.id);
              setIsChoosingStation(false);
            }}
          />
        )}
        onClose={() => setIsChoosingStation(false)}
      />
    );
  }
  return (
    <FormDialog
      form={form}
      title={t('simulation.failure')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <SelectButton
        label={t('line.station')}
        value={findStation(stationField.value).name}
        onPress={() => setIsChoosingStation(true)}
      />
      <View style={layout.fieldRow}>
        <ControlledField
          form={form}
          name="startH"
          flex={1}
          label={t('simulation.startsAfter')}
          timeUnit="h"
        />
        <ControlledField
          form={form}
          name="durationMin"
          flex={1}
          label={t('common.duration')}
          timeUnit="min"
        />
      </View>
    </FormDialog>
  );
}
