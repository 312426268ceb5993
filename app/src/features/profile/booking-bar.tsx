import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { widths } from '@/ui/tokens';

import { useBookingLink } from './booking-link';

export function BookingBar({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const { medium } = useBreakpoint();
  const format = useFormat();
  const requireSignIn = useRequireSignIn();
  const linkTo = useBookingLink(stylist.id);
  const prices = stylist.services.map(({ priceCents }) => priceCents);
  const price = prices.length > 0 ? format.price(Math.min(...prices), stylist.currency) : '';

  function write() {
    const thread = `/messages/new?userId=${stylist.id}`;
    if (requireSignIn(thread)) router.push(thread);
  }

  return (
    <Row gap="lg">
      {medium && (
        <Stack grow>
          <Text variant="name" numberOfLines={1}>
            {stylist.displayName}
          </Text>
          {price ? <Text variant="small" muted>{t`From ${price}`}</Text> : null}
        </Stack>
      )}
      <Row grow gap="md" style={medium && { flex: 2, maxWidth: widths.form * 0.75 }}>
        <Button grow variant="secondary" label={t`Message`} onPress={write} />
        <Button grow label={t`Book`} href={linkTo()} disabled={prices.length === 0} />
      </Row>
    </Row>
  );
}
