import type { ReactElement } from 'react';
import type { WorkItem } from '../../../domain/line/elements';
import {
  canExchangeSteps,
  getExchangingElements,
} from '../../../domain/rebalancing/assignment';
import type { TimeUnit } from '../../../domain/time/units';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { Button } from '../../../shared/components/buttons/Button';
import { ConfirmDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { ListDialog } from '../../../shared/components/dialogs/ListDialog';
import { Notice } from '../../../shared/components/feedback/Notice';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import type {
  RebalancingDialogRequest,
  RebalancingViewModel,
} from '../viewmodels/useRebalancingViewModel';

interface DialogProps {
  unit: TimeUnit;
  viewModel: RebalancingViewModel;
}

function StationStepsDialog({
  stationId,
  unit,
  viewModel,
}: DialogProps & { stationId: string }): ReactElement | null {
  const { t, formatTimeWithUnit } = useLocalizer();
  const { before, after, assignment, chartView } = viewModel;
  const load = (chartView === 'now' ? before : after).loads.find(
    ({ station }) => station.id === stationId,
  );
  if (!load) {
    return null;
  }
  const isFixed = !canExchangeSteps(load);
  return (
    <ListDialog
      title={load.station.name}
      subtitle={joinDetails(
        load.studyAnalysis?.study.station,
        formatTimeWithUnit(load.effectiveMs, unit),
      )}
      items={isFixed ? [] : load.workItems}
      getKey={item => item.key}
      renderRow={item => {
        const isLocked = assignment.lockedKeys.includes(item.key);
        return (
          <ActionRow
            icon={isLocked ? 'lock' : 'move'}
            title={item.name}
            subtitle={joinDetails(
              item.key in assignment.moves && t('line.segments.moved'),
              isLocked && t('rebalancing.locked'),
            )}
            value={formatTimeWithUnit(item.durationMs, unit)}
            onPress={() => viewModel.openDialog({ kind: 'step', item })}
          />
        );
      }}
      onClose={viewModel.closeDialog}
    >
      {isFixed && <Notice message={t('rebalancing.fixedStationHint')} />}
    </ListDialog>
  );
}

function MoveStepDialog({
  item,
  unit,
  viewModel,
}: DialogProps & { item: WorkItem }): ReactElement {
  const { t, formatTimeWithUnit } = useLocalizer();
  const { before, after, assignment } = viewModel;
  const isLocked = assignment.lockedKeys.includes(item.key);
  return (
    <ListDialog
      title={item.name}
      subtitle={t('rebalancing.chooseStation', {
        time: formatTimeWithUnit(item.durationMs, unit),
      })}
      items={getExchangingElements(before.elements)}
      getKey={element => element.station.id}
      renderRow={({ station, studyAnalysis }) => {
        const load = after.loads.find(
          candidate => candidate.station.id === station.id,
        );
        return (
          <ActionRow
            title={station.name}
            subtitle={joinDetails(
              studyAnalysis?.study.station,
              load
                ? formatTimeWithUnit(load.effectiveMs, unit)
                : t('rebalancing.emptied'),
            )}
            isSelected={
              load?.workItems.some(({ key }) => key === item.key) ?? false
            }
            onPress={() => viewModel.moveStep(item, station.id)}
          />
        );
      }}
      onClose={viewModel.closeDialog}
    >
      <Button
        variant="secondary"
        icon={isLocked ? 'unlock' : 'lock'}
        label={t(isLocked ? 'rebalancing.unlock' : 'rebalancing.lock')}
        onPress={() => viewModel.lockStep(item, !isLocked)}
      />
    </ListDialog>
  );
}

export function RebalancingDialog({
  request,
  ...dialogProps
}: DialogProps & { request: RebalancingDialogRequest }): ReactElement {
  const { t } = useLocalizer();
  const { deleteProposal, closeDialog } = dialogProps.viewModel;
  switch (request.kind) {
    case 'station':
      return (
        <StationStepsDialog stationId={request.stationId} {...dialogProps} />
      );
    case 'step':
      return <MoveStepDialog item={request.item} {...dialogProps} />;
    case 'delete':
      return (
        <ConfirmDialog
          title={t('rebalancing.deleteTitle')}
          message={t('rebalancing.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteProposal}
          onClose={closeDialog}
        />
      );
  }
}
