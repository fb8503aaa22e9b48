import type { Call, EndpointName, ReplyOf } from "@chairtime/contract";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { createContext, useContext, useId } from "react";
import type { ApiError } from "./apiError";
import { useLive } from "./liveUpdates";
import {
  type Filters,
  type ItemOf,
  type ListName,
  oneRead,
  pagedList,
  wholeList,
} from "./queries";
import { queryClient } from "./queryClient";
import { request } from "./request";

/** False under a screen that is covered or in another tab. Its reads rest, and catch up when it shows again. */
export const OnScreenContext = createContext(true);

const POLL_MS = 20_000;
/** With live updates, polling only catches what time itself changes. */
const LIVE_POLL_MS = 120_000;

export interface Reading<Data> {
  data: Data | undefined;
  error: ApiError | null;
  /** How often it has failed. */
  errorUpdateCount?: number;
  /** A screen that looks at it is redrawn at the start and end of every refresh. */
  isFetching: boolean;
  isPlaceholderData: boolean;
  refetch(): unknown;
}

interface ReadOptions {
  enabled?: boolean;
  /** Others change it while it is open. */
  polled?: boolean;
  /** Show the last result while a changed filter loads. */
  keepPrevious?: boolean;
}

function useSharedOptions({
  enabled = true,
  polled,
  keepPrevious,
}: ReadOptions): {
  enabled: boolean;
  subscribed: boolean;
  refetchInterval: number | false;
  placeholderData?: typeof keepPreviousData;
} {
  const pollMs = useLive(({ connected }) =>
    connected ? LIVE_POLL_MS : POLL_MS,
  );
  return {
    enabled,
    subscribed: useContext(OnScreenContext),
    refetchInterval: polled ? pollMs : false,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useRead<Name extends EndpointName>(
  name: Name,
  call: Call<Name>,
  options: ReadOptions = {},
): Reading<ReplyOf<Name>> {
  return useQuery({
    ...oneRead(name, call),
    ...(useSharedOptions(options) as object),
  });
}

/** Every page of a list that stays short, such as clinics or one week's sessions. */
export function useWholeList<Name extends ListName>(
  name: Name,
  query?: Filters<Name>,
  options: ReadOptions & {
    /** Never starts from what an earlier screen read, for a form that keeps its first rows. */
    afresh?: boolean;
  } = {},
): Reading<ItemOf<Name>[]> {
  const [{ queryKey, queryFn }, reader] = [wholeList(name, query), useId()];
  return useQuery({
    queryKey: options.afresh ? [...queryKey, reader] : queryKey,
    queryFn,
    ...useSharedOptions(options),
  });
}

export function prefetchWholeList<Name extends ListName>(
  name: Name,
  query: Filters<Name>,
): void {
  void queryClient.prefetchQuery({
    ...wholeList(name, query),
    staleTime: POLL_MS,
  });
}

export type PagedReading<Item> = Reading<Item[]> & { loadMore(): void };

/** A long list, a page at a time. */
export function usePagedList<Name extends ListName>(
  name: Name,
  query?: Filters<Name>,
): PagedReading<ItemOf<Name>> {
  const pages = useInfiniteQuery({
    ...pagedList(name, query),
    select: (data) => data.pages.flatMap((page) => page.items),
    ...useSharedOptions({ keepPrevious: true }),
  });
  const {
    data,
    error,
    isPlaceholderData,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = pages;
  return {
    data,
    error,
    get isFetching() {
      return pages.isFetching;
    },
    isPlaceholderData,
    refetch,
    loadMore: () =>
      void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

/** Two readings as one, which has data once both have. */
export function bothOf<One, Other, Both>(
  one: Reading<One>,
  other: Reading<Other>,
  join: (one: One, other: Other) => Both,
): Reading<Both> {
  return {
    data:
      one.data === undefined || other.data === undefined
        ? undefined
        : join(one.data, other.data),
    error: one.error ?? other.error,
    errorUpdateCount: one.errorUpdateCount || other.errorUpdateCount,
    isFetching: one.isFetching || other.isFetching,
    isPlaceholderData: one.isPlaceholderData || other.isPlaceholderData,
    refetch: () => [one.refetch(), other.refetch()],
  };
}

/** For something that a screen can do without. */
export function orElse<Data>(
  reading: Reading<Data>,
  instead: Data,
): Reading<Data> {
  // While it is tried again it has no error, and the screen must not be taken away then.
  const failed = reading.error !== null || reading.errorUpdateCount;
  return {
    ...reading,
    data: reading.data ?? (failed ? instead : undefined),
    error: null,
  };
}

/** For something wanted at a tap, such as a pattern to copy or a file to save. */
export function readOnce<Name extends EndpointName>(
  name: Name,
  call: Call<Name>,
): Promise<ReplyOf<Name>> {
  return request(name, call);
}
