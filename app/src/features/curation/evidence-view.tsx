import { useLingui } from '@lingui/react/macro';
import type { CaseSubject, Evidence } from '@tresse/contract/curation/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { ContactSheet } from './contact-sheet';

interface EvidenceViewProps {
  subject: CaseSubject;
  evidence: Evidence;
}

export function EvidenceView({ subject, evidence }: EvidenceViewProps): ReactNode {
  const { t } = useLingui();
  const { text, photos, stars, reply, reviewed, visit } = evidence;
  const format = useFormat(visit?.timezone);
  const stylist = reviewed?.displayName;
  const booked = visit ? format.price(visit.priceCents, visit.currency) : '';
  if (!text && photos.length === 0 && !stars && !visit) {
    return <Notice message={t`There is nothing to show: it is empty, or has been removed.`} />;
  }
  return (
    <Card>
      {reviewed && stylist ? (
        <Button
          compact
          variant="quiet"
          align="left"
          label={t`About ${stylist}`}
          href={`/curation/accounts?open=${reviewed.id}`}
          style={{ alignSelf: 'flex-start', marginLeft: -space.md }}
        />
      ) : null}
      {stars ? <Stars value={stars} size="md" /> : null}
      {visit && (
        <Stack>
          <Text strong>{visit.services}</Text>
          <Text>{t`Booked for ${booked}`}</Text>
          <Text muted>{format.dateTime(visit.startAt, 'full')}</Text>
          <Text muted>
            {visit.place === 'client' ? t`At the client’s home` : t`At the stylist’s place of work`}
          </Text>
        </Stack>
      )}
      {subject === 'booking' && (text !== '' || photos.length > 0) && (
        <Text variant="small" strong>{t`Sent by the client with the request`}</Text>
      )}
      {text ? <Text selectable>{text}</Text> : null}
      <ContactSheet items={photos.map((photo) => ({ photo }))} />
      {reply ? (
        <Stack>
          <Text variant="small" strong>{t`The stylist’s reply`}</Text>
          <Text selectable>{reply}</Text>
        </Stack>
      ) : null}
      {subject === 'no_show' && (
        <Text
          variant="caption"
          muted
        >{t`Count the visit as attended only if it took place: it then joins the stylist’s revenue and can be reviewed. If it was the stylist who didn’t come, it counts as cancelled.`}</Text>
      )}
      {subject === 'message' && (
        <Text variant="caption" muted>{t`The rest of the conversation stays private.`}</Text>
      )}
    </Card>
  );
}
