// How each read is keyed and fetched. A screen and `fetchAhead` share these, and so share what they read.
import type { Call, EndpointName, Page, ReplyOf } from "@chairtime/contract";
import type { QueryKey } from "@tanstack/react-query";
import { request } from "./request";

const PAGE_ROWS = 50;

export type ListName = {
  [Name in EndpointName]: ReplyOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
export type ItemOf<Name extends ListName> =
  ReplyOf<Name> extends Page<infer Item> ? Item : never;
export type Filters<Name extends ListName> =
  (Call<Name>["query"] & object) | undefined;

export function oneRead<Name extends EndpointName>(
  name: Name,
  call: Call<Name>,
): {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<ReplyOf<Name>>;
} {
  return {
    queryKey: [name, call],
    queryFn: ({ signal }) => request(name, call, { signal }),
  };
}

function readPage<Name extends ListName>(
  name: Name,
  query: object,
  signal: AbortSignal,
): Promise<Page<ItemOf<Name>>> {
  return request(name, { query } as Call<Name>, { signal }) as Promise<
    Page<ItemOf<Name>>
  >;
}

export function wholeList<Name extends ListName>(
  name: Name,
  query?: Filters<Name>,
): {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<ItemOf<Name>[]>;
} {
  return {
    queryKey: [name, "whole", query],
    async queryFn({ signal }) {
      const items: ItemOf<Name>[] = [];
      let cursor: string | null = null;
      do {
        const page: Page<ItemOf<Name>> = await readPage(
          name,
          { ...query, cursor },
          signal,
        );
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}

export function pagedList<Name extends ListName>(
  name: Name,
  query?: Filters<Name>,
): {
  queryKey: QueryKey;
  queryFn: (context: {
    pageParam: string | null;
    signal: AbortSignal;
  }) => Promise<Page<ItemOf<Name>>>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page<ItemOf<Name>>) => string | null;
} {
  return {
    queryKey: [name, "paged", query ?? {}],
    queryFn: ({ pageParam, signal }) =>
      readPage(name, { ...query, limit: PAGE_ROWS, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
