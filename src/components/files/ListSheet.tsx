import { Fragment, type ComponentProps } from 'react';

import { List, type ListProps } from '../List';
import { Sheet } from '../overlay/Sheet';

const MOST_IN_SHORT_SHEET = 5;

type Props<T> = Pick<ListProps<T>, 'items' | 'keyOf' | 'renderRow'> &
  Omit<ComponentProps<typeof Sheet>, 'tall' | 'children'>;

/** As tall as a few rows need, or the whole height for a list of any length. */
export function ListSheet<T>({ items, keyOf, renderRow, ...sheet }: Props<T>) {
  const isLong = items.length > MOST_IN_SHORT_SHEET;
  return (
    <Sheet {...sheet} tall={isLong}>
      {isLong ? (
        <List {...{ items, keyOf, renderRow }} whenEmpty={null} />
      ) : (
        items.map((item, at) => <Fragment key={keyOf(item, at)}>{renderRow(item)}</Fragment>)
      )}
    </Sheet>
  );
}
