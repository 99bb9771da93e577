import type { ReactElement } from 'react';
import { STATION_KINDS } from '../../../../domain/line/types';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { Button } from '../../../../shared/components/buttons/Button';
import { ConfirmDialog } from '../../../../shared/components/dialogs/ConfirmDialog';
import { MenuDialog } from '../../../../shared/components/dialogs/MenuDialog';
import { ReorderDialog } from '../../../../shared/components/dialogs/ReorderDialog';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import type {
  BuilderDialogRequest,
  LineBuilderViewModel,
} from '../../viewmodels/useLineBuilderViewModel';
import { LineNameDialog } from '../LineNameDialog';
import { STATION_ICONS } from '../stationIcons';
import { StudyPickerDialog } from '../StudyPickerDialog';

interface BuilderDialogProps {
  request: BuilderDialogRequest;
  viewModel: LineBuilderViewModel;
}

export function BuilderDialog({
  request,
  viewModel,
}: BuilderDialogProps): ReactElement {
  const { t } = useLocalizer();
  const { line, openDialog, closeDialog } = viewModel;
  const isSample = line.sampleStudyIds !== undefined;
  switch (request.kind) {
    case 'menu':
      return (
        <MenuDialog title={line.name} onClose={closeDialog}>
          <ActionRow
            icon="edit-2"
            title={t('lines.rename')}
            onPress={() => openDialog({ kind: 'rename' })}
          />
          <ActionRow
            icon="share"
            title={t('export.title')}
            onPress={viewModel.exportLine}
          />
          <ActionRow
            icon="trash-2"
            tone="danger"
            title={t('lines.delete')}
            onPress={() => openDialog({ kind: 'delete' })}
          />
        </MenuDialog>
      );
    case 'rename':
      return (
        <LineNameDialog
          title={t('lines.rename')}
          name={line.name}
          onSave={viewModel.renameLine}
          onClose={closeDialog}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('lines.deleteTitle')}
          subtitle={line.name}
          message={t(
            isSample ? 'lines.deleteSampleMessage' : 'lines.deleteMessage',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() => viewModel.removeLine(isSample)}
          onClose={closeDialog}
        >
          {isSample && (
            <Button
              variant="link"
              label={t('lines.keepSampleStudies')}
              onPress={() => viewModel.removeLine(false)}
            />
          )}
        </ConfirmDialog>
      );
    case 'stationKind':
      return (
        <MenuDialog title={t('lines.addStation')} onClose={closeDialog}>
          {STATION_KINDS.map(kind => (
            <ActionRow
              key={kind}
              icon={STATION_ICONS[kind]}
              title={t(`line.kinds.${kind}`)}
              subtitle={t(`lines.kindDescriptions.${kind}`)}
              onPress={() => viewModel.addStation(kind)}
            />
          ))}
        </MenuDialog>
      );
    case 'study':
      return (
        <StudyPickerDialog
          onSelect={viewModel.addStudyStation}
          onClose={closeDialog}
        />
      );
    case 'reorder':
      return (
        <ReorderDialog
          items={line.stations}
          itemId={request.stationId}
          onMove={viewModel.reorderStation}
          onClose={closeDialog}
        />
      );
  }
}
