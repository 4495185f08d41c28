import { PAGE_SIZE } from '@mortgage-review/core';
import type { TypedUseInfiniteQuery } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';

import { useFailureText } from './failure';
import type { Answer } from './hooks';
import type { request } from './request';

/** The id of the row above the page, or null for the newest page. */
export type Before = string | null;

/** The definition of an `infiniteQuery` for a list that the API gives newest first. */
export const pagesOf = (url: string) => ({
  query: ({ pageParam }: { pageParam: Before }) => ({ url, params: { before: pageParam ?? undefined } }),
  infiniteQueryOptions: {
    initialPageParam: null as Before,
    getNextPageParam: (page: { id: string }[]) => page[PAGE_SIZE - 1]?.id,
  },
  keepUnusedDataFor: 0,
});

interface PagedEndpoint<Row> {
  useInfiniteQuery: TypedUseInfiniteQuery<Row[], void, Before, typeof request>;
}

/**
 * A long list. It opens on `newest`, which also works offline, and turns to `endpoint` once older rows are asked
 * for. That fetches the newest page again, so that no row is lost between two pages.
 */
export function usePages<Row>(newest: Answer<Row[]>, endpoint: PagedEndpoint<Row>) {
  const failureText = useFailureText();
  const [wantsOlder, setWantsOlder] = useState(false);
  const { data, error, isFetching, fetchNextPage } = endpoint.useInfiniteQuery(undefined, {
    skip: !wantsOlder,
  });

  const pages = useMemo(() => data?.pages ?? [newest.data ?? []], [data?.pages, newest.data]);
  const rows = useMemo(() => pages.flat(), [pages]);
  const hasOlder = pages.at(-1)?.length === PAGE_SIZE;

  const lacksSecondPage = data?.pages.length === 1 && hasOlder;
  useEffect(() => {
    if (lacksSecondPage) void fetchNextPage();
  }, [lacksSecondPage, fetchNextPage]);

  const more = {
    load: () => (wantsOlder ? void fetchNextPage() : setWantsOlder(true)),
    busy: isFetching,
    disabled: newest.offline,
    error: error && !isFetching ? failureText(error) : undefined,
  };
  return { pages, rows, more: hasOlder ? more : undefined };
}
