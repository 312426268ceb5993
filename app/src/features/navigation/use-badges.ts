import { countAwaiting } from '@/features/dashboard/awaiting';
import { api } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';

/** How many things await the person, by the address of the tab that holds them. */
export function useBadges(): Record<string, number | undefined> {
  const me = useMe();
  const chats = me?.role === 'client' || me?.role === 'provider';
  const threads = api.countUnreadThreads.useQuery(undefined, { skip: !chats }).currentData;
  const dashboard = api.getDashboard.useQuery(undefined, {
    skip: me?.providerStatus !== 'approved',
  }).currentData;
  const queues = api.countWaiting.useQuery(undefined, { skip: me?.role !== 'curator' }).currentData;

  return {
    '/messages': threads?.count,
    '/dashboard': dashboard && countAwaiting(dashboard),
    '/curation': queues?.applications,
    '/curation/reports': queues?.cases,
  };
}
