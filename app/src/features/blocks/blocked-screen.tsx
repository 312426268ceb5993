import { useLingui } from '@lingui/react/macro';
import type { Person } from '@tresse/contract/accounts/schemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useName } from '@/features/chat/use-name';
import { api } from '@/platform/api/api';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { useBlocking } from './use-blocking';

export function BlockedScreen(): ReactNode {
  const { t } = useLingui();
  const blocks = api.listBlocks.useInfiniteQuery({});
  return (
    <Screen title={t`Blocked people`} back="/account" scroll={false}>
      <List
        query={blocks}
        loading={<SkeletonRows avatar />}
        failed={t`Could not load this list`}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t`You haven’t blocked anyone`}
            message={t`You can block someone from your conversation with them.`}
          />
        }
        renderItem={(person) => <BlockedRow person={person} />}
      />
    </Screen>
  );
}

function BlockedRow({ person }: { person: Person }) {
  const { t } = useLingui();
  const name = useName(person);
  const { unblock } = useBlocking(person.id, name);
  const { cramped } = useBreakpoint();
  const button = (
    <Button
      compact
      variant="secondary"
      label={t`Unblock`}
      accessibilityLabel={t`Unblock ${name}`}
      onPress={() => void unblock()}
    />
  );
  if (cramped) return <ListRow title={name}>{button}</ListRow>;
  return <ListRow title={name} avatar={{ name, photo: person.photo }} trailing={button} />;
}
