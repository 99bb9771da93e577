import { useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { layout } from '../../theme/layout';

/** Leaves horizontal swipes to the navigator's back gesture. */
const VERTICAL_ACTIVATION_OFFSET = 10;

/** A list whose rows are reordered by their `DragHandle`. */
export function DraggableList<Item>(
  props: ReorderableListProps<Item>,
): ReactElement {
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([
      -VERTICAL_ACTIVATION_OFFSET,
      VERTICAL_ACTIVATION_OFFSET,
    ]),
  );
  return (
    <ReorderableList
      panGesture={panGesture}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={layout.list}
      {...props}
    />
  );
}
