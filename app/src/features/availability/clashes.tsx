import { useLingui } from '@lingui/react/macro';
import type { Clash } from '@tresse/contract/availability/schemas';
import { visitName } from '@tresse/contract/bookings/visit-name';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { type ReactNode, useState } from 'react';

import { CancelSheet } from '@/features/bookings/cancel-sheet';
import { useSuggestion } from '@/features/bookings/use-summary';
import { api } from '@/platform/api/api';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { joined, timeSpan } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { useHerTime } from './use-her-time';

/** Each card follows its own booking, so a long list is unfolded by steps. */
const STEP = 5;

interface ClashesProps {
  title: string;
  clashes: Clash[];
  onKeep: (id: string) => void;
}

/** The bookings that a change has left standing, for her to keep, move or cancel. */
export function Clashes({ title, clashes, onKeep }: ClashesProps): ReactNode {
  const { t } = useLingui();
  const [shown, setShown] = useState(STEP);
  if (clashes.length === 0) return null;
  const left = clashes.length - shown;
  return (
    <Stack gap="md">
      <Notice
        tone="caution"
        title={title}
        message={t`Nothing is moved or cancelled unless you say so.`}
      />
      {clashes.slice(0, shown).map((clash) => (
        <ClashCard key={clash.id} clash={clash} onKeep={() => onKeep(clash.id)} />
      ))}
      {left > 0 && (
        <Button
          variant="quiet"
          label={t`Show more (${left})`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Stack>
  );
}

function ClashCard({ clash, onKeep }: { clash: Clash; onKeep: () => void }) {
  const { t } = useLingui();
  const { format } = useHerTime();
  const booking = api.getBooking.useQuery({ id: clash.id }).data;
  const { id, startAt, endAt, status, clientName } = booking ?? clash;
  const when = format.dateTime(startAt);
  const toast = useToast();
  const suggestion = useSuggestion(booking, format.zone);

  function outcome() {
    if (status === 'declined') return t`Declined`;
    if (status.startsWith('cancelled')) return t`Cancelled`;
    if (startAt !== clash.startAt) return t`Moved`;
    return booking?.proposal?.by === 'provider' ? t`New time suggested` : undefined;
  }
  const settled = outcome();

  return (
    <Card padding="md" gap="xs">
      <ListRow
        strong
        href={`/bookings/${id}`}
        title={joined(format.day(startAt), timeSpan(format.time(startAt), format.time(endAt)))}
        subtitle={joined(clientName, booking ? visitName(booking) : clash.serviceName)}
      >
        {suggestion ? (
          <Text variant="small" muted>
            {suggestion}
          </Text>
        ) : null}
        {settled ? <Badge label={settled} /> : null}
      </ListRow>
      {!settled && (
        <Row wrap gap="sm">
          {status === 'requested' ? (
            <Button
              compact
              variant="soft"
              label={t`Answer the request`}
              accessibilityLabel={t`Answer the request: ${when}`}
              href={`/bookings/${id}`}
            />
          ) : (
            <Button
              compact
              variant="soft"
              label={t`Keep`}
              accessibilityLabel={t`Keep: ${when}`}
              onPress={() => {
                toast(t`Appointment kept.`);
                onKeep();
              }}
            />
          )}
          {booking && <Remedies booking={booking} when={when} />}
        </Row>
      )}
    </Card>
  );
}

function Remedies({ booking, when }: { booking: Booking; when: string }) {
  const { t } = useLingui();
  const { id, actions } = booking;
  const [isCancelling, setCancelling] = useState(false);
  return (
    <>
      {actions.includes('move') && (
        <Button
          compact
          variant="quiet"
          label={t`Move`}
          accessibilityLabel={t`Move: ${when}`}
          href={`/bookings/${id}/move?then=back`}
        />
      )}
      {actions.includes('cancel') && (
        <Button
          compact
          variant="quietDanger"
          label={t`Cancel`}
          accessibilityLabel={t`Cancel: ${when}`}
          onPress={() => setCancelling(true)}
        />
      )}
      {isCancelling && <CancelSheet booking={booking} onClose={() => setCancelling(false)} />}
    </>
  );
}
