import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Wait } from '@tresse/contract/waitlist/schemas';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { useFormat } from '@/platform/i18n/use-format';
import { Badge } from '@/ui/badge';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';

import { useLeaveWaitlist } from './use-leave-waitlist';

/** The full days that a client is waiting for. It draws nothing while there are none. */
export function Waits(): ReactNode {
  const { t } = useLingui();
  const waits = api.listWaits.useQuery().data?.items ?? [];
  if (waits.length === 0) return null;
  return (
    <Section title={t`Waitlist`} hint={t`We’ll let you know if a time frees up.`}>
      <Ruled>
        {waits.map((wait) => (
          <WaitRow key={wait.id} wait={wait} />
        ))}
      </Ruled>
    </Section>
  );
}

function WaitRow({ wait }: { wait: Wait }) {
  const { t } = useLingui();
  const format = useFormat();
  const online = useOnline();
  const leave = useLeaveWaitlist();
  const { providerId, providerName, serviceId, serviceName, extraIds, date } = wait;
  const day = format.date(date);
  const more = extraIds.length;
  return (
    <Row gap="sm">
      <Stack grow>
        <ListRow
          strong
          avatar={{ name: providerName, photo: wait.providerPhoto }}
          title={
            more > 0
              ? t`${serviceName} + ${plural(more, { one: '# other service', other: '# other services' })}`
              : serviceName
          }
          subtitle={joined(day, providerName)}
          href={`/book/${providerId}?serviceId=${serviceId}&date=${date}`}
          chevron={false}
        >
          {wait.opened && (
            <Row>
              <Badge tone="positive" label={t`A time has freed up`} />
            </Row>
          )}
        </ListRow>
      </Stack>
      <IconButton
        icon={X}
        color="inkMuted"
        label={t`Leave the waitlist for ${day}`}
        disabled={!online}
        onPress={() => void leave(wait)}
      />
    </Row>
  );
}
