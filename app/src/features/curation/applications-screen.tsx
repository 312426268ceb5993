import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { TwoPane } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { Applicant } from './applicant';

export function ApplicationsScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = api.listApplications.useInfiniteQuery();
  const [openId, setOpenId] = useState<string>();
  const close = () => setOpenId(undefined);
  return (
    <Screen title={t`Applications`} width="wide" scroll={false} back={openId ? close : undefined}>
      <TwoPane
        list={
          <List
            query={query}
            loading={<SkeletonRows />}
            failed={t`Could not load the applications`}
            empty={<EmptyState icon={ClipboardCheck} title={t`No application is waiting`} />}
            renderItem={({ id, displayName, town, appliedAt }) => (
              <ListRow
                strong
                chevron
                title={displayName}
                subtitle={`${town} · ${format.day(appliedAt)}`}
                selected={id === openId}
                onPress={() => setOpenId(id)}
              />
            )}
          />
        }
        detail={openId ? <Applicant key={openId} id={openId} onDecided={close} /> : null}
        placeholder={<EmptyState icon={ClipboardCheck} title={t`Choose an application`} />}
      />
    </Screen>
  );
}
