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

import { type Choices, stillOffered } from './entry-form';

interface LastTimeProps {
  bookEntryId: string;
  services: Service[];
  onChoose: (choices: Omit<Choices, 'place'>) => void;
}

/** A regular's last style in one tap. */
export function LastTime({ bookEntryId, services, onChoose }: LastTimeProps): ReactNode {
  const { t } = useLingui();
  const history = itemsOf(api.listBookings.useInfiniteQuery({ bookEntryId }).currentData);
  const last = history
    .filter(({ status }) => status === 'completed' || status === 'confirmed')
    .find(({ serviceId }) => services.some(({ id }) => id === serviceId));
  const service = services.find(({ id }) => id === last?.serviceId);
  if (!last || !service) return null;

  const same = stillOffered(service, { ...last, addOnIds: last.addOns.map(({ id }) => id) });
  const addOns = service.addOns.filter(({ id }) => same.addOnIds.includes(id));
  const words = [
    service.name,
    same.variantId && last.variantName,
    ...addOns.map(({ name }) => name),
  ];
  return (
    <Card tone="accent" padding="md" onPress={() => onChoose(same)}>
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
