import { api } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';

export function useUnread(): { threads: number; notifications: number } {
  const role = useMe()?.role;
  const options = { skip: role !== 'client' && role !== 'provider' };
  return {
    threads: api.countUnreadThreads.useQuery(undefined, options).currentData?.count ?? 0,
    notifications:
      api.countUnreadNotifications.useQuery(undefined, options).currentData?.count ?? 0,
  };
}
