import type { ReactNode } from 'react';

import { NoData, type Loadable } from '../state/QueryState';
import { Body } from './Body';
import { Screen } from './Screen';

interface Props<T> {
  title: string;
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** Stands in for a whole screen, such as a form, that cannot start without the server's data. */
export function AwaitData<T>({ title, query, children }: Props<T>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <Body>
        <NoData query={query} />
      </Body>
    </Screen>
  );
}
