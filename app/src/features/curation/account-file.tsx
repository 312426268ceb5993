import { useLingui } from '@lingui/react/macro';
import type { Account } from '@tresse/contract/curation/schemas';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useUserId } from '@/platform/session/session';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Portrait } from '@/ui/portrait';
import { Section } from '@/ui/section';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';

import { type Choice, Decision } from './decision';
import type { Opened } from './desk';
import { Dossier } from './dossier';
import { LogRow } from './log-row';
import { useSuspension } from './use-outcomes';

export function AccountFile({ opened }: { opened: Opened }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { id } = opened;
  const isOwn = useUserId() === id;
  const query = api.getAccount.useQuery({ id });
  const [suspend] = api.suspendAccount.useMutation();
  const [reinstate] = api.reinstateAccount.useMutation();
  const suspending: Choice = {
    ...useSuspension(query.currentData?.displayName),
    send: (note) => suspend({ id, note }).unwrap(),
  };
  const reinstating: Choice = {
    label: t`Reinstate the account`,
    variant: 'primary',
    needsNote: true,
    done: t`Account reinstated.`,
    send: (note) => reinstate({ id, note }).unwrap(),
  };

  return (
    <Dossier
      query={query}
      decision={({ suspension }) =>
        !isOwn && (
          <Decision
            opened={opened}
            label={t`Reason`}
            hint={
              suspension
                ? t`Required. Only curators read it, in the log.`
                : t`Required. The person will see it.`
            }
            choices={[suspension ? reinstating : suspending]}
          />
        )
      }
    >
      {(account) => (
        <>
          <Portrait name={account.displayName ?? account.email} photo={account.photo}>
            <Text variant="small" muted selectable>
              {account.email}
            </Text>
          </Portrait>
          <Standing account={account} />
          {account.suspension && (
            <Notice
              tone="caution"
              title={t`Reason for suspension`}
              message={account.suspension.reason}
            />
          )}
          <Ruled>
            <ListRow title={t`Joined`} value={format.day(account.createdAt, 'dayMonthYear')} />
            <ListRow
              title={t`Requests and upcoming appointments`}
              value={format.number(account.upcomingBookings)}
            />
            <ListRow
              title={
                account.role === 'provider'
                  ? t`Appointments that clients missed`
                  : t`Appointments missed`
              }
              value={format.number(account.noShows)}
            />
            <ListRow title={t`Times reported`} value={format.number(account.timesReported)} />
            {account.providerStatus && (
              <ListRow title={t`See the profile`} href={`/stylists/${id}`} />
            )}
          </Ruled>
          <Record userId={id} />
        </>
      )}
    </Dossier>
  );
}

function Record({ userId }: { userId: string }) {
  const { t } = useLingui();
  const query = api.listCuratorActions.useInfiniteQuery({ userId });
  const entries = itemsOf(query.data);
  if (entries.length === 0) return null;
  return (
    <Section title={t`Past decisions`}>
      <Ruled>
        {entries.map((entry) => (
          <LogRow key={entry.id} entry={{ ...entry, person: null }} />
        ))}
      </Ruled>
      {query.hasNextPage && (
        <Button variant="quiet" label={t`Show more`} onPress={() => void query.fetchNextPage()} />
      )}
    </Section>
  );
}

export function Standing({ account }: { account: Account }): ReactNode {
  const { t } = useLingui();
  const { role, providerStatus, suspension } = account;
  const roles = { client: t`Client`, provider: t`Stylist`, curator: t`Curation` };
  return (
    <Row wrap gap="xs">
      <Badge label={role ? roles[role] : t`Not set up yet`} />
      {providerStatus === 'pending' && <Badge tone="caution" label={t`Application pending`} />}
      {providerStatus === 'rejected' && <Badge tone="caution" label={t`Application rejected`} />}
      {suspension && <Badge tone="danger" label={t`Suspended`} />}
    </Row>
  );
}
