import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { EmptyState } from './empty-state';
import { useHost } from './host';
import { Loading } from './skeleton';

/** The part of a query hook's result that the kit reads. */
export interface Query<Data> {
  data?: Data;
  /** Unlike `data`, never the answer to an earlier argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What to show: the last answer while the next loads, but never under another question's error. */
export const shownData = <Data,>(query: Query<Data>): Data | undefined =>
  query.error ? query.currentData : query.data;

export interface WaitingProps {
  query: Query<unknown>;
  /** Skeletons in the shape of the content. */
  loading: ReactNode;
  /** The error view's title, such as "Could not load your appointments". */
  failed: string;
}

/** What stands in for data that has not come. */
export function Waiting({ query, loading, failed }: WaitingProps): ReactNode {
  const { t } = useLingui();
  const { describeError } = useHost();
  if (!query.error) return <Loading>{loading}</Loading>;
  return (
    <EmptyState
      icon={CloudOff}
      title={failed}
      message={describeError(query.error)}
      action={{
        label: t`Try again`,
        variant: 'secondary',
        busy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

interface QueryViewProps<Data> extends WaitingProps {
  query: Query<Data>;
  /** Null for data that cannot be empty. */
  empty: { when: (data: Data) => boolean; view: ReactNode } | null;
  children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refresh fails. */
export function QueryView<Data>({ empty, children, ...waiting }: QueryViewProps<Data>): ReactNode {
  const data = shownData(waiting.query);
  if (data === undefined) return <Waiting {...waiting} />;
  return empty?.when(data) ? empty.view : children(data);
}
