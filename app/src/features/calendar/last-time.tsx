import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { useForWhom } from '@/features/bookings/use-summary';
import { api, itemsOf } from '@/platform/api/api';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { type Choices, optionsOf, type Places, whereOf } from './entry-form';
import { type Menu, stillOffered } from './entry-menu';

interface LastTimeProps {
  bookEntryId: string;
  menu: Menu;
  places: Places;
  /** The one that she has chosen, if any. */
  serviceId: string;
  onChoose: (same: Choices) => void;
}

/** A regular's last style in one tap. */
export function LastTime({
  bookEntryId,
  menu,
  places,
  serviceId,
  onChoose,
}: LastTimeProps): ReactNode {
  const { t } = useLingui();
  const { services } = menu;
  const forWhom = useForWhom();
  const history = itemsOf(api.listBookings.useInfiniteQuery({ bookEntryId }).currentData);
  const last = history
    .filter(({ status }) => status === 'completed' || status === 'confirmed')
    .filter((visit) => !serviceId || visit.serviceId === serviceId)
    .find((visit) => services.some(({ id }) => id === visit.serviceId));
  const service = services.find(({ id }) => id === last?.serviceId);
  if (!last || !service) return null;

  const same = { ...stillOffered(menu, optionsOf(last)), ...whereOf(last, places) };
  const addOns = service.addOns.filter(({ id }) => same.addOnIds.includes(id));
  const lines = [
    joined(
      service.name,
      same.variantId && last.variantName,
      ...addOns.map(({ name }) => name),
      forWhom(last),
    ),
    ...last.extras
      .filter((extra) => same.extras.some(({ id }) => id === extra.id))
      .map((extra) => joined(`+ ${extra.serviceName}`, forWhom(extra))),
    ...(same.place === 'client' ? [joined(t`At the client’s`, same.addressText)] : []),
  ];
  return (
    <Card tone="accent" padding="md" onPress={() => onChoose(same)}>
      <Row gap="md">
        <Icon icon={History} color="accent" />
        <Stack grow>
          <Text strong color="accent">{t`Same as last time`}</Text>
          <Text variant="small">{lines.join('\n')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
