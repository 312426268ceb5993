import { useLingui } from '@lingui/react/macro';
import type { Service } from '@tresse/contract/services/schemas';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import type { Choices } from './entry-form';

interface LastTimeProps {
  bookEntryId: string;
  services: Service[];
  onChoose: (choices: Omit<Choices, 'place'>) => void;
}

/** A regular's last style in one tap, with those of its options that are still on the menu. */
export function LastTime({ bookEntryId, services, onChoose }: LastTimeProps): ReactNode {
  const { t } = useLingui();
  const history = itemsOf(api.listBookings.useInfiniteQuery({ bookEntryId }).currentData);
  const last = history.find(({ status }) => status === 'completed' || status === 'confirmed');
  const service = services.find(({ id }) => id === last?.serviceId);
  if (!last || !service) return null;

  const variant = service.variants.find(({ id }) => id === last.variantId);
  const addOns = service.addOns.filter(({ id }) => last.addOns.some((it) => it.id === id));
  const words = [service.name, variant && last.variantName, ...addOns.map(({ name }) => name)];
  return (
    <Card
      tone="accent"
      padding="md"
      onPress={() =>
        onChoose({
          serviceId: service.id,
          variantId: variant?.id ?? null,
          addOnIds: addOns.map(({ id }) => id),
        })
      }
    >
      <Row gap="md">
        <Icon icon={History} color="accent" />
        <Stack grow>
          <Text strong color="accent">{t`Same as last time`}</Text>
          <Text variant="small">{joined(...words)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
