import { useLingui } from '@lingui/react/macro';
import type { Clash } from '@tresse/contract/availability/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

export function Clashes({ clashes }: { clashes: Clash[] }): ReactNode {
  const { t } = useLingui();
  const format = useFormat(useMe()?.timezone);
  if (clashes.length === 0) return null;
  return (
    <Card tone="caution">
      <Text strong>{t`These appointments still stand:`}</Text>
      {clashes.map(({ id, startAt, serviceName, clientName }) => (
        <ListRow
          key={id}
          href={`/bookings/${id}`}
          title={format.dateTime(startAt)}
          subtitle={[serviceName, clientName].filter(Boolean).join(' · ')}
        />
      ))}
    </Card>
  );
}
