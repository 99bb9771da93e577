import type { ReactElement } from 'react';
import { countCompleteCycles } from '../../../../domain/study/study';
import type { Study } from '../../../../domain/study/types';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { IconButton } from '../../../../shared/components/buttons/IconButton';
import { MenuDialog } from '../../../../shared/components/dialogs/MenuDialog';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../../shared/i18n/localizer';

interface RevisionsDialogProps {
  revisions: Study[];
  selectedId: string;
  onSelect(revision: Study): void;
  onDelete?(revision: Study): void;
  onClose(): void;
}

export function RevisionsDialog({
  revisions,
  selectedId,
  onSelect,
  onDelete,
  onClose,
}: RevisionsDialogProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  return (
    <MenuDialog title={t('results.revisions')} onClose={onClose}>
      {[...revisions].reverse().map(revision => {
        const title = t('study.revision', { revision: revision.revision });
        return (
          <ActionRow
            key={revision.id}
            title={title}
            subtitle={joinDetails(
              formatDate(revision.measuredAt ?? revision.createdAt),
              t('study.cycleCount', { count: countCompleteCycles(revision) }),
            )}
            isSelected={revision.id === selectedId}
            onPress={() => onSelect(revision)}
            secondaryAction={
              onDelete && (
                <IconButton
                  isPlain
                  icon="trash-2"
                  label={t('common.deleteItem', { name: title })}
                  onPress={() => onDelete(revision)}
                />
              )
            }
          />
        );
      })}
    </MenuDialog>
  );
}
