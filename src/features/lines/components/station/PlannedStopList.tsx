import type { ReactElement } from 'react';
import { LIMITS } from '../../../../domain/limits';
import type { PlannedStop } from '../../../../domain/line/types';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { Button } from '../../../../shared/components/buttons/Button';
import { IconButton } from '../../../../shared/components/buttons/IconButton';
import { SectionHeading } from '../../../../shared/components/display/SectionHeading';
import { Notice } from '../../../../shared/components/feedback/Notice';
import { RowGroup } from '../../../../shared/components/layout/Card';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { describeStop } from '../../../../shared/i18n/lineTexts';
import { layout } from '../../../../shared/theme/layout';

interface PlannedStopListProps {
  stops: PlannedStop[];
  /** Called without a stop to add one. */
  onEdit(stop?: PlannedStop): void;
  onRemove(stopId: string): void;
}

export function PlannedStopList({
  stops,
  onEdit,
  onRemove,
}: PlannedStopListProps): ReactElement {
  const localizer = useLocalizer();
  const { t, describeLimit } = localizer;
  const isFull = stops.length >= LIMITS.plannedStopCount;
  return (
    <>
      <SectionHeading icon="pause-circle" title={t('line.plannedStops')} />
      <RowGroup>
        {stops.map(stop => (
          <ActionRow
            key={stop.id}
            icon={stop.trigger === 'time' ? 'clock' : 'hash'}
            title={stop.name}
            subtitle={describeStop(stop, localizer)}
            onPress={() => onEdit(stop)}
            secondaryAction={
              <IconButton
                isPlain
                icon="trash-2"
                label={t('common.deleteItem', { name: stop.name })}
                onPress={() => onRemove(stop.id)}
              />
            }
          />
        ))}
        <Button
          variant="link"
          icon="plus"
          label={t('lines.addStop')}
          isDisabled={isFull}
          onPress={() => onEdit()}
          style={layout.leadingButton}
        />
      </RowGroup>
      {isFull && (
        <Notice tone="warning" message={describeLimit('plannedStopCount')} />
      )}
    </>
  );
}
