import {useState} from 'react';

const FIRST_PAGE_SIZE = 40;

/**
 * The row limit of a long list. It doubles at the end of the list, so that
 * scrolling reads O(n) rows in total and a refetch stays one query. It resets
 * when `filterKey` changes.
 */
export function usePagedLimit(filterKey: string) {
  const [page, setPage] = useState({filterKey, limit: FIRST_PAGE_SIZE});
  const limit = page.filterKey === filterKey ? page.limit : FIRST_PAGE_SIZE;

  function loadNextPage(loadedRowCount: number) {
    if (loadedRowCount === limit) {
      setPage({filterKey, limit: limit * 2});
    }
  }

  return {limit, loadNextPage};
}
