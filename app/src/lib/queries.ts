import { keepPreviousData, type UseQueryResult, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, reply } from './api';
import type { paths } from './api.generated';

type GetPath = {
  [Path in keyof paths]: paths[Path] extends { get: { responses: { 200: unknown } } } ? Path : never;
}[keyof paths];
type Get<Path extends GetPath> = NonNullable<paths[Path]['get']>;
type Params<Path extends GetPath> = Omit<Get<Path>['parameters'], 'header' | 'cookie'>;

export type Reply<Path extends GetPath> =
  Get<Path> extends { responses: { 200: { content: { 'application/json': infer Data } } } } ? Data : never;
export type Loaded<Data> = UseQueryResult<Data>;

interface Options {
  enabled?: boolean;
  /** An answer to what is being typed or chosen: never stored, and soon forgotten. */
  fleeting?: boolean;
  /** Shows the last answer until the next has come. */
  keepPrevious?: boolean;
}

const toOptions = ({ enabled, fleeting, keepPrevious }: Options) => ({
  enabled,
  ...(keepPrevious && { placeholderData: keepPreviousData }),
  ...(fleeting && { meta: { fleeting }, gcTime: 60_000 }),
});

const get = <Path extends GetPath>(path: Path, params?: object): Promise<Reply<Path>> =>
  reply(api().GET(path as '/health', { params } as never)) as Promise<Reply<Path>>;

/** A GET, cached under its path and parameters. */
export const useGet = <Path extends GetPath>(
  path: Path,
  params?: Params<Path>,
  options: Options = {},
): Loaded<Reply<Path>> =>
  useQuery({ queryKey: [path, params], queryFn: () => get(path, params), ...toOptions(options) });

/** A POST that only asks, such as a preview. */
export const useAnswer = <Data>(
  key: unknown[],
  ask: () => Promise<{ data?: Data }>,
  enabled: boolean,
): Loaded<Data> =>
  useQuery({
    queryKey: key,
    queryFn: () => reply(ask()),
    ...toOptions({ enabled, fleeting: true, keepPrevious: true }),
  });

/** What the loading, error and offline states need to know of a query. */
export type Progress = Pick<Loaded<unknown>, 'error' | 'fetchStatus' | 'dataUpdatedAt'> & {
  refetch(): unknown;
};

export interface Paged<Item> extends Progress {
  data: Item[] | undefined;
  hasMore: boolean;
  loadMore(): void;
}

type ItemOf<Path extends GetPath> = Reply<Path> extends { items: (infer Item)[] } ? Item : never;

export function usePaged<Path extends GetPath>(
  path: Path,
  query?: Get<Path>['parameters']['query'],
  options: Options = {},
): Paged<ItemOf<Path>> {
  const { data, error, fetchStatus, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [path, query, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      get(path, { query: { ...(query as object), cursor } }) as Promise<{
        items: ItemOf<Path>[];
        nextCursor: string | null;
      }>,
    getNextPageParam: (page) => page.nextCursor,
    ...toOptions(options),
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data: items, error, fetchStatus, dataUpdatedAt, refetch, hasMore: hasNextPage, loadMore };
}
