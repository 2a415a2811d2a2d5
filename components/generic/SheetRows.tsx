import {FlashList} from '@shopify/flash-list';
import {Fragment, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {getRowPosition, type RowPosition} from './ListRow';

const MAX_STATIC_ROW_COUNT = 30;
/** Leaves room for the sheet's title and buttons. */
const LIST_HEIGHT_SHARE = 0.55;

interface SheetRowsProps<Row> {
  rows: Row[];
  renderRow(row: Row, position: RowPosition): ReactElement;
}

/** The rows of a sheet. Many rows are virtualized and scroll on their own. */
export function SheetRows<Row>({rows, renderRow}: SheetRowsProps<Row>) {
  const {height} = useWindowDimensions();

  function renderItem({item, index}: {item: Row; index: number}) {
    return renderRow(item, getRowPosition(index, rows.length));
  }

  return rows.length > MAX_STATIC_ROW_COUNT ? (
    <View style={{height: height * LIST_HEIGHT_SHARE}}>
      <FlashList data={rows} renderItem={renderItem} nestedScrollEnabled />
    </View>
  ) : (
    <View>
      {rows.map((item, index) => (
        <Fragment key={index}>{renderItem({item, index})}</Fragment>
      ))}
    </View>
  );
}
