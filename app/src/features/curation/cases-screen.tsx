import { useLingui } from '@lingui/react/macro';
import type { CaseSubject } from '@tresse/contract/curation/schemas';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Badge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import type { Glyph } from '@/ui/icon';
import { joined, unbroken } from '@/ui/joined';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { SkeletonRows } from '@/ui/skeleton';

import { CaseFile } from './case-file';
import { Desk } from './desk';
import { DELETED_ACCOUNT, nameOfCase } from './words';

const ICONS: Record<CaseSubject, Glyph> = {
  review: Star,
  photo: Images,
  message: MessageCircle,
  profile: CircleUser,
  booking: CalendarDays,
  no_show: Scale,
};

export function CasesScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = api.listCases.useInfiniteQuery();
  const queue = itemsOf(query.data);
  return (
    <Desk
      title={t`Reports`}
      queue={queue}
      reloadQueue={async () => itemsOf((await query.refetch()).data)}
      list={(rowOf) => (
        <List
          query={query}
          loading={<SkeletonRows />}
          failed={t`Could not load the reports`}
          empty={
            <EmptyState
              icon={Flag}
              title={t`No reports to review`}
              message={t`Reports and disputed no-shows appear here as they come in.`}
            />
          }
          renderItem={({ id, subject, isAboutReply, reported, reportCount, createdAt }) => (
            <ListRow
              strong
              chevron
              icon={ICONS[subject]}
              title={t(nameOfCase(subject, isAboutReply))}
              subtitle={joined(
                reported?.displayName ?? t(DELETED_ACCOUNT),
                unbroken(format.day(createdAt)),
              )}
              {...rowOf(id)}
            >
              {reportCount > 1 && <Badge tone="caution" label={t`${reportCount} reports`} />}
            </ListRow>
          )}
        />
      )}
      detail={(opened) => <CaseFile key={opened.id} opened={opened} />}
      placeholder={
        (!query.data || queue.length > 0) && (
          <EmptyState
            icon={Flag}
            title={t`Choose a report`}
            message={t`Nothing is hidden until you decide.`}
          />
        )
      }
    />
  );
}
