import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Spread after a generated `...InfiniteOptions(...)` to follow the API's `nextCursor`. */
export const cursorPaging = {
  // The generated query function merges an object page parameter into the request: no cursor.
  initialPageParam: {},
  getNextPageParam: (lastPage: { nextCursor?: string | null }) => lastPage.nextCursor,
};

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
