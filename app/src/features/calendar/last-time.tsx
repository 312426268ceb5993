import { useLingui } from '@lingui/react/macro';
import { extrasNamed } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { optionsOf } from '@/features/bookings/options-of';
import { useForWhom } from '@/features/bookings/use-summary';
import { api, itemsOf } from '@/platform/api/api';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { namesOf, type Options, stillOffered } from './entry-form';

interface LastTimeProps {
  bookEntryId: string;
  services: Service[];
  /** The one that she has chosen, if any. */
  serviceId: string;
  onChoose: (same: Options & ReturnType<typeof namesOf>) => void;
}

/** A regular's last style in one tap. */
export function LastTime({ bookEntryId, services, serviceId, onChoose }: LastTimeProps): ReactNode {
  const { t } = useLingui();
  const forWhom = useForWhom();
  const history = itemsOf(api.listBookings.useInfiniteQuery({ bookEntryId }).currentData);
  const last = history
    .filter(({ status }) => status === 'completed' || status === 'confirmed')
    .filter((visit) => !serviceId || visit.serviceId === serviceId)
    .find((visit) => services.some(({ id }) => id === visit.serviceId));
  const service = services.find(({ id }) => id === last?.serviceId);
  if (!last || !service) return null;

  const same = stillOffered(services, optionsOf(last));
  const addOns = service.addOns.filter(({ id }) => same.addOnIds.includes(id));
  const words = [
    service.name,
    same.variantId && last.variantName,
    ...addOns.map(({ name }) => name),
    forWhom(last),
    ...extrasNamed(same.extraIds, services).map(({ serviceName }) => `+ ${serviceName}`),
  ];
  return (
    <Card tone="accent" padding="md" onPress={() => onChoose({ ...same, ...namesOf(last) })}>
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
