/** What a screen needs to know of data on its way. React Query's results fit it. */
export type Loadable<T> = { data: T | undefined; error: unknown; refetch(): unknown };

export type Paged<T> = Loadable<T[]> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
};
