import {FlashList} from '@shopify/flash-list';

import {ListCell} from './ListCell';

// After a search or a refresh the new first row must show, not the previous one.
const VISIBLE_CONTENT_POSITION = {disabled: true};

/**
 * The base of every long list. Other props go to `FlashList`.
 *
 * @param {object} props
 * @param {object[]} props.rows Keyed by `id`, unless `keyExtractor` is given.
 * @param {(row: object, position: {isFirst: boolean, isLast: boolean}) => React.ReactNode} props.renderRow
 */
export function VirtualizedRowList({rows, renderRow, ...listProps}) {
  return (
    <FlashList
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={row => row.id}
      renderItem={({item, index}) =>
        renderRow(item, {
          isFirst: index === 0,
          isLast: index === rows.length - 1,
        })
      }
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
