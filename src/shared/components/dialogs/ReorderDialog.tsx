import type { ReactElement } from 'react';
import { useLocalizer } from '../../i18n/LanguageContext';
import { ActionRow } from '../buttons/ActionRow';
import { MenuDialog } from './MenuDialog';

interface ReorderDialogProps {
  items: { id: string; name: string }[];
  itemId: string;
  onMove(fromIndex: number, toIndex: number): void;
  onClose(): void;
}

/** Moves an item of a list by taps, as the alternative to dragging. */
export function ReorderDialog({
  items,
  itemId,
  onMove,
  onClose,
}: ReorderDialogProps): ReactElement {
  const { t } = useLocalizer();
  const index = items.findIndex(item => item.id === itemId);
  const position = t('common.position', {
    number: index + 1,
    total: items.length,
  });
  return (
    <MenuDialog
      title={items[index].name || position}
      subtitle={position}
      onClose={onClose}
    >
      <ActionRow
        icon="arrow-up"
        title={t('common.moveUp')}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <ActionRow
        icon="arrow-down"
        title={t('common.moveDown')}
        isDisabled={index === items.length - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </MenuDialog>
  );
}
