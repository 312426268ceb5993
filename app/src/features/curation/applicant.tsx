import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import type { ReactNode } from 'react';

import { Bio } from '@/features/profile/identity';
import { Hours, Whereabouts } from '@/features/profile/practical';
import { rangeOf } from '@/features/services/range-of';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Ruled } from '@/ui/divider';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Portrait } from '@/ui/portrait';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { ContactSheet } from './contact-sheet';
import { Decision } from './decision';
import type { Opened } from './desk';
import { Dossier } from './dossier';

interface ApplicantProps {
  opened: Opened;
  earlierNote?: string | null;
}

export function Applicant({ opened, earlierNote }: ApplicantProps): ReactNode {
  const { t } = useLingui();
  const { id } = opened;
  const query = api.getProvider.useQuery({ id });
  const account = api.getAccount.useQuery({ id }).currentData;
  // Another curator may decide while it is open here.
  const status = account?.providerStatus ?? 'pending';
  const [approve] = api.approveProvider.useMutation();
  const [reject] = api.rejectProvider.useMutation();

  return (
    <Dossier
      query={query}
      decision={({ displayName: name }) =>
        status !== 'pending' ? (
          <Notice
            message={
              status === 'rejected'
                ? t`This application has been rejected.`
                : t`This application has been approved.`
            }
          />
        ) : (
          <Decision
            opened={opened}
            label={t`Note to the applicant`}
            hint={t`Required to reject: say what to change.`}
            onDecided={opened.moveOn}
            choices={[
              {
                label: t`Reject`,
                variant: 'danger',
                needsNote: true,
                done: t`${name} has your note, and can apply again.`,
                send: (note) => reject({ id, note }).unwrap(),
              },
              {
                label: t`Approve`,
                variant: 'primary',
                done: t`${name} is now in Discover.`,
                send: (note) => approve({ id, note }).unwrap(),
              },
            ]}
          />
        )
      }
    >
      {(stylist) => (
        <>
          <Portrait name={stylist.displayName} photo={stylist.photo}>
            <Text variant="small" muted>
              {joined(stylist.town, account?.email)}
            </Text>
          </Portrait>
          {earlierNote ? (
            <Notice
              tone="caution"
              title={t`Previously rejected, with this note`}
              message={earlierNote}
            />
          ) : null}
          {stylist.portfolio.length === 0 && <Notice message={t`The portfolio is empty.`} />}
          <ContactSheet items={stylist.portfolio} />
          <Bio stylist={stylist} />
          <Menu stylist={stylist} />
          <Whereabouts stylist={stylist} />
          <Hours stylist={stylist} />
        </>
      )}
    </Dossier>
  );
}

function Menu({ stylist: { services, currency } }: { stylist: ProviderProfile }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Section title={t`Services`} hint={services.length === 0 ? t`No services yet.` : undefined}>
      <Ruled>
        {services.map((service) => (
          <ListRow
            key={service.id}
            title={service.name}
            subtitle={rangeOf(service, 'durationMin', format.duration)}
            value={rangeOf(service, 'priceCents', (cents) => format.price(cents, currency))}
          />
        ))}
      </Ruled>
    </Section>
  );
}
