import { api } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';

/** For the badge of the Messages tab. */
export function useUnreadThreads(): number {
  const role = useMe()?.role;
  const skip = role !== 'client' && role !== 'provider';
  return api.countUnreadThreads.useQuery(undefined, { skip }).currentData?.count ?? 0;
}
