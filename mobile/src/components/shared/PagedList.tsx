import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListEnd } from './ListEnd';
import { QueryList, type QueryListProps } from './QueryList';

interface PagedListProps<Item> extends Omit<QueryListProps<Item>, 'footer' | 'onEndReached'> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Stands under the last page. */
  endNote: string;
}

/** A list from the server that loads its next page when the reader nears the end. */
export function PagedList<Item>({ endNote, ...list }: PagedListProps<Item>): ReactElement {
  const { hasNextPage, fetchNextPage, isFetchNextPageError, refetch, error } = list.query;
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return (
    <QueryList
      {...list}
      onEndReached={loadMore}
      footer={
        <ListEnd
          endNote={hasNextPage ? null : endNote}
          error={error}
          onRetry={isFetchNextPageError ? loadMore : refetch}
        />
      }
    />
  );
}
