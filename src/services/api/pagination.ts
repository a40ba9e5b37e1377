export type Cursor = string | null;

type Page<Item> = { items: Item[]; nextCursor: Cursor };

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function flattenPages<Item>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
