import type { ReactElement } from 'react';
import { calculateStopAllowanceMs } from '../../../../domain/line/effectiveTime';
import type { StationLoad } from '../../../../domain/line/lineAnalysis';
import type { TimeUnit } from '../../../../domain/time/units';
import { Button } from '../../../../shared/components/buttons/Button';
import { InfoDialog } from '../../../../shared/components/dialogs/MenuDialog';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { ValueList } from '../../../../shared/components/display/ValueList';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { type Localizer } from '../../../../shared/i18n/localizer';
import {
  describeStudy,
  explainProcessTime,
  type LabeledValue,
} from '../../../../shared/i18n/studyTexts';

interface StationDetailsDialogProps {
  load: StationLoad;
  unit: TimeUnit;
  onEdit(): void;
  onClose(): void;
}

function listCalculationRows(
  load: StationLoad,
  unit: TimeUnit,
  { t, formatTimeWithUnit }: Localizer,
): LabeledValue[] {
  const { parallel, plannedStops } = load.station;
  return [
    ...load.workItems.map(item => ({
      label: item.name,
      detail: item.category && t(`line.segments.${item.category}`),
      value: formatTimeWithUnit(item.durationMs, unit),
    })),
    ...(parallel > 1
      ? [{ label: t('line.parallelCount'), value: `÷ ${parallel}` }]
      : []),
    ...plannedStops.map(stop => ({
      label: stop.name,
      detail: t('line.stopAllowance'),
      value: `+ ${formatTimeWithUnit(calculateStopAllowanceMs(stop, load.baseMs), unit)}`,
    })),
    {
      label: t('line.effectiveTime'),
      value: formatTimeWithUnit(load.effectiveMs, unit),
      isTotal: true,
    },
  ];
}

export function StationDetailsDialog({
  load,
  unit,
  onEdit,
  onClose,
}: StationDetailsDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { station, studyAnalysis } = load;
  const explanation =
    studyAnalysis && explainProcessTime(studyAnalysis, unit, localizer);
  return (
    <InfoDialog
      title={station.name}
      subtitle={
        studyAnalysis
          ? describeStudy(studyAnalysis.study, localizer)
          : t('line.kinds.machine')
      }
      onClose={onClose}
    >
      <ValueList rows={listCalculationRows(load, unit, localizer)} />
      {!!explanation && <DetailText>{explanation}</DetailText>}
      <Button
        variant="link"
        icon="edit-2"
        label={t('lines.editStation')}
        onPress={onEdit}
      />
    </InfoDialog>
  );
}
