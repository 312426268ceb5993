import type { UnknownAction } from '@reduxjs/toolkit';
import {
  createApi,
  type EndpointBuilder,
  type InfiniteData,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
  QueryStatus,
} from '@reduxjs/toolkit/query/react';
import type { Endpoint, Output, Sent } from '@tresse/contract/endpoint';
import { endpoints, type Endpoints } from '@tresse/contract/endpoints';
import type { Page } from '@tresse/contract/primitives';
import { type Topic, TOPICS } from '@tresse/contract/topics';

import { type Call, call } from './call';
import type { Fields } from './request';

/** An input with no required field may be left out. */
type Argument<Input> = object extends Input ? Input | void : Input;
type With<Input, More> = Input extends object ? Input & More : More;

type Write<Input, Result> = MutationDefinition<Input, Call, Topic, Result, 'api'>;

type Definition<E extends Endpoint> = E extends { download: string }
  ? Write<With<Sent<E>, { filename: string }>, null>
  : E extends { upload: object }
    ? Write<With<Sent<E>, { file: Blob }>, Output<E>>
    : E extends { method: 'GET'; input: { entries: { cursor: unknown } } }
      ? InfiniteQueryDefinition<Argument<Sent<E>>, string | null, Call, Topic, Output<E>, 'api'>
      : E extends { method: 'GET' }
        ? QueryDefinition<Argument<Sent<E>>, Call, Topic, Output<E>, 'api'>
        : Write<Argument<Sent<E>>, Output<E>>;

type Definitions = { [Name in keyof Endpoints]: Definition<Endpoints[Name]> };

const isPaged = ({ input }: Endpoint) =>
  input !== undefined && 'entries' in input && 'cursor' in (input.entries as object);

function define(build: EndpointBuilder<Call, Topic, 'api'>, endpoint: Endpoint) {
  const query = (input?: Fields) => ({ endpoint, input });
  if (endpoint.method !== 'GET' || endpoint.download) {
    return build.mutation({ query, invalidatesTags: endpoint.changes });
  }
  if (!isPaged(endpoint)) return build.query({ query, providesTags: endpoint.reads });
  return build.infiniteQuery<Page<unknown>, Fields | undefined, string | null>({
    query: ({ queryArg, pageParam }) => query({ ...queryArg, cursor: pageParam }),
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    providesTags: endpoint.reads,
  });
}

export const apiSlice = createApi({
  baseQuery: call,
  tagTypes: TOPICS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 10,
  endpoints: (build) =>
    Object.fromEntries(
      Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
        name,
        define(build, endpoint),
      ]),
    ) as unknown as Definitions,
});

/**
 * Every endpoint of the contract, by name. A GET has `useQuery`, or `useInfiniteQuery` if it takes
 * a cursor. Anything else has `useMutation`, to which an upload adds `file` and a download `filename`.
 */
export const api = apiSlice.endpoints;

/** Dispatch it to refetch whatever reads these topics. */
export const topicsChanged = (topics: readonly Topic[]): UnknownAction =>
  apiSlice.util.invalidateTags([...topics]);

export const hasPendingCall = ({
  queries,
  mutations,
}: ReturnType<typeof apiSlice.reducer>): boolean =>
  Object.values({ ...queries, ...mutations }).some((sent) => sent?.status === QueryStatus.pending);

export const itemsOf = <Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];
