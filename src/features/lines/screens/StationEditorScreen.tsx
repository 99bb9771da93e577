import type { ReactElement } from 'react';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import {
  ConfirmDialog,
  DiscardDialog,
} from '../../../shared/components/dialogs/ConfirmDialog';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ControlledField } from '../../../shared/forms/ControlledField';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { RouteProps } from '../../../shared/navigation/routes';
import { PlannedStopList } from '../components/station/PlannedStopList';
import { StationKindFields } from '../components/station/StationKindFields';
import { StopDialog } from '../components/station/StopDialog';
import { StudyPickerDialog } from '../components/StudyPickerDialog';
import { useStationEditorViewModel } from '../viewmodels/useStationEditorViewModel';

export function StationEditorScreen({
  route,
}: RouteProps<'StationEditor'>): ReactElement {
  const { t } = useLocalizer();
  const { kind } = route.params;
  const viewModel = useStationEditorViewModel(route.params);
  const { line, station, form, leaveGuard, dialog, openDialog, closeDialog } =
    viewModel;

  function renderDialog(): ReactElement | null {
    switch (dialog?.kind) {
      case 'study':
        return (
          <StudyPickerDialog
            onSelect={viewModel.selectStudy}
            onClose={closeDialog}
          />
        );
      case 'stop':
        return (
          <StopDialog
            stop={dialog.stop}
            onSave={stop => viewModel.saveStop(stop, dialog.stop?.id)}
            onClose={closeDialog}
          />
        );
      case 'delete':
        return (
          <ConfirmDialog
            title={t('lines.deleteStationTitle')}
            subtitle={station?.name}
            message={t('lines.deleteStationMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={viewModel.deleteStation}
            onClose={closeDialog}
          />
        );
      case undefined:
        return leaveGuard.isConfirming ? (
          <DiscardDialog leaveGuard={leaveGuard} />
        ) : null;
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`line.kinds.${kind}`)}
          subtitle={line.name}
          action={
            station && (
              <IconButton
                icon="trash-2"
                label={t('lines.deleteStation')}
                onPress={() => openDialog({ kind: 'delete' })}
              />
            )
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            isGrowing
            icon="check"
            label={t('common.save')}
            onPress={viewModel.submitStation}
          />
        </ActionBar>
      }
      dialog={renderDialog()}
    >
      <ScrollContent>
        <ControlledField
          form={form}
          name="name"
          label={t('common.name')}
          placeholder={t('lines.stationNamePlaceholder')}
        />
        <StationKindFields kind={kind} viewModel={viewModel} />
        {(kind === 'study' || kind === 'machine') && (
          <>
            <ControlledField
              form={form}
              name="parallel"
              label={t('line.parallelCount')}
              hint={t('lines.parallelHint')}
              inputMode="numeric"
              selectTextOnFocus
            />
            <PlannedStopList
              stops={viewModel.plannedStops}
              onEdit={stop => openDialog({ kind: 'stop', stop })}
              onRemove={viewModel.removeStop}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
