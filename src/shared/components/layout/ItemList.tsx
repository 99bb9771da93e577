import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A virtualized list with the app's defaults. */
export function ItemList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      {...props}
    />
  );
}
