import { useEffect, useState } from 'react';

import { describeError } from '../../domain/errors';
import type { PriceItem, PriceItemFilter } from '../../domain/prices/types';
import { usePrices } from './usePrices';

const PAGE_SIZE = 50;

interface ItemSearch {
  /** `null` until the first result. The previous result stays while the next is loading. */
  items: PriceItem[] | null;
  errorMessage: string | null;
  loadNextPage: () => void;
}

interface Result {
  queryKey: string;
  items: PriceItem[];
  errorMessage: string | null;
}

/** `filter` must keep its identity until its values change. */
export function useItemSearch(filter: PriceItemFilter): ItemSearch {
  const searchItems = usePrices((state) => state.searchItems);
  const listId = usePrices((state) => state.summary?.id);
  const queryKey = JSON.stringify([listId, filter]);
  const [page, setPage] = useState({ queryKey, offset: 0 });
  const [result, setResult] = useState<Result | null>(null);
  if (page.queryKey !== queryKey) setPage({ queryKey, offset: 0 });

  useEffect(() => {
    let isCurrent = true;
    const { queryKey, offset } = page;
    const showResult = (pageItems: PriceItem[], errorMessage: string | null): void => {
      if (!isCurrent) return;
      setResult((previous) => ({
        queryKey,
        items: [...(previous?.items.slice(0, offset) ?? []), ...pageItems],
        errorMessage,
      }));
    };
    searchItems(filter, { offset, limit: PAGE_SIZE }).then(
      (pageItems) => showResult(pageItems, null),
      (error) => showResult([], describeError(error)),
    );
    return () => void (isCurrent = false);
  }, [searchItems, filter, page]);

  const hasNextPage = result?.queryKey === queryKey && result.items.length === page.offset + PAGE_SIZE;
  return {
    items: result?.items ?? null,
    errorMessage: result?.errorMessage ?? null,
    loadNextPage: () => hasNextPage && setPage({ queryKey, offset: page.offset + PAGE_SIZE }),
  };
}
