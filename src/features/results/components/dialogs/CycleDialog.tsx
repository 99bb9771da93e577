import type { ReactElement } from 'react';
import type { Cycle } from '../../../../domain/study/types';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { MenuDialog } from '../../../../shared/components/dialogs/MenuDialog';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';

interface CycleDialogProps {
  cycle: Cycle;
  onSetDeleted(deleted: boolean): void;
  onClose(): void;
}

export function CycleDialog({
  cycle,
  onSetDeleted,
  onClose,
}: CycleDialogProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <MenuDialog
      title={t('study.cycleNumber', { number: cycle.index + 1 })}
      subtitle={t('results.deletedCycleHint')}
      onClose={onClose}
    >
      <ActionRow
        icon={cycle.deleted ? 'rotate-ccw' : 'trash-2'}
        tone={cycle.deleted ? 'accent' : 'danger'}
        title={t(
          cycle.deleted ? 'results.restoreCycle' : 'results.deleteCycle',
        )}
        onPress={() => {
          onClose();
          onSetDeleted(!cycle.deleted);
        }}
      />
    </MenuDialog>
  );
}
