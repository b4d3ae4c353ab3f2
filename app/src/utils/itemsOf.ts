import type { Page } from '@ecm/core/common';

/** The rows of the pages loaded so far. One that slid into the next page between two loads shows once. */
export const itemsOf = <Item extends { id: string }>(pages: Page<Item>[] = []): Item[] => [
  ...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values(),
];
