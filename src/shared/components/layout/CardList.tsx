import type { ReactElement, ReactNode } from 'react';
import { View, type FlatListProps } from 'react-native';
import { layout } from '../../theme/layout';
import { CardRow } from './CardRow';
import { ItemList } from './ItemList';

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'style' | 'contentContainerStyle' | 'ListEmptyComponent'
> {
  items: Item[];
  /** Content that scrolls above and below the card. */
  header?: ReactNode;
  footer?: ReactNode;
  getKey(item: Item): string;
  renderRow(item: Item, index: number): ReactElement;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item>({
  items,
  header,
  footer,
  getKey,
  renderRow,
  ...listProps
}: CardListProps<Item>): ReactElement {
  return (
    <ItemList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        header ? <View style={layout.listHeader}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={layout.listFooter}>{footer}</View> : null
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardRow>
      )}
      {...listProps}
    />
  );
}
