import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../layout/CardList';
import type { DialogProps } from './Dialog';
import { InfoDialog } from './MenuDialog';

interface ListDialogProps<Item> extends DialogProps {
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** A dialog with a virtualized list below its `children`. */
export function ListDialog<Item>({
  items,
  getKey,
  renderRow,
  children,
  ...dialogProps
}: ListDialogProps<Item>): ReactElement {
  return (
    <InfoDialog hasOwnScrolling {...dialogProps}>
      {children}
      <CardList
        items={items}
        getKey={getKey}
        renderRow={renderRow}
        contentContainerStyle={null}
        style={styles.list}
      />
    </InfoDialog>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
