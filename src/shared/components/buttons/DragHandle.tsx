import type { ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useLocalizer } from '../../i18n/LanguageContext';
import { IconButton } from './IconButton';

const DRAG_DELAY_MS = 150;

/** Holding starts a drag in the enclosing reorderable list. A tap calls `onPress`, the alternative to dragging. */
export function DragHandle({
  itemName,
  onPress,
}: {
  itemName: string;
  onPress(): void;
}): ReactElement {
  const { t } = useLocalizer();
  const startDrag = useReorderableDrag();
  return (
    <IconButton
      isPlain
      icon="menu"
      label={t('common.moveItem', { name: itemName })}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      onPress={onPress}
    />
  );
}
