import { sum } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import {
  locateInterruptions,
  type LocatedInterruption,
} from '../../../domain/study/interruptions';
import type { Study } from '../../../domain/study/types';
import type { TimeUnit } from '../../../domain/time/units';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { CardList } from '../../../shared/components/layout/CardList';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';

interface InterruptionsTabProps {
  study: Study;
  unit: TimeUnit;
  onEditNote(interruption: LocatedInterruption): void;
}

export function InterruptionsTab({
  study,
  unit,
  onEditNote,
}: InterruptionsTabProps): ReactElement {
  const { t, formatTimeWithUnit } = useLocalizer();
  const interruptions = useMemo(() => locateInterruptions(study), [study]);
  const totalMs = sum(interruptions, interruption => interruption.durationMs);
  return (
    <CardList
      items={interruptions}
      getKey={interruption => interruption.id}
      renderRow={item => (
        <ActionRow
          title={
            joinDetails(
              item.cycleNumber !== null &&
                t('study.cycleNumber', { number: item.cycleNumber }),
              item.step?.name,
            ) || t('recorder.interruption')
          }
          subtitle={item.note || t('results.addNote')}
          value={formatTimeWithUnit(item.durationMs, unit)}
          onPress={() => onEditNote(item)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="pause-circle"
          title={t('results.noInterruptionsTitle')}
          message={t('results.noInterruptionsMessage')}
        />
      }
      footer={
        interruptions.length > 0 && (
          <DetailText>
            {t('results.interruptionTotal', {
              time: formatTimeWithUnit(totalMs, unit),
            })}
          </DetailText>
        )
      }
    />
  );
}
