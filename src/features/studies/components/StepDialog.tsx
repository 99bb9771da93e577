import type { ReactElement } from 'react';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { ConfirmDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { ReorderDialog } from '../../../shared/components/dialogs/ReorderDialog';
import { RowGroup } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type {
  StepDialogRequest,
  StepDrafts,
} from '../viewmodels/useStepDrafts';

export function StepDialog({
  request,
  steps,
}: {
  request: StepDialogRequest;
  steps: StepDrafts;
}): ReactElement {
  const { t } = useLocalizer();
  if (request.kind === 'reorder') {
    return (
      <ReorderDialog
        items={steps.drafts}
        itemId={request.stepId}
        onMove={steps.moveStep}
        onClose={steps.closeDialog}
      />
    );
  }
  const canRename = request.kind === 'unmatched' && request.newSteps.length > 0;
  return (
    <ConfirmDialog
      title={t(
        canRename ? 'studyEditor.unmatchedTitle' : 'studyEditor.removeTitle',
      )}
      subtitle={request.step.name}
      message={t(
        canRename
          ? 'studyEditor.unmatchedMessage'
          : 'studyEditor.removeMessage',
        { count: request.timeCount },
      )}
      confirmLabel={t('studyEditor.removeStep')}
      onConfirm={request.onRemove}
      onClose={steps.closeDialog}
    >
      {canRename && (
        <RowGroup>
          {request.newSteps.map(step => (
            <ActionRow
              key={step.id}
              icon="edit-2"
              title={t('studyEditor.renamedTo', { name: step.name })}
              onPress={() => request.onRename(step)}
            />
          ))}
        </RowGroup>
      )}
    </ConfirmDialog>
  );
}
