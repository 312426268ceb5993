import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { ContactButtons } from './contact-buttons';
import { Namesakes } from './namesakes';

/** What her book knows of someone, for the page of an appointment. */
export function FromHerBook({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const entry = api.getClient.useQuery({ id }).currentData;
  if (!entry) return null;
  return (
    <>
      {/* The appointment has its own Message button. */}
      <ContactButtons entry={{ ...entry, userId: null }} />
      {entry.notes ? (
        <Card tone="neutral" padding="md" gap="none" href={`/clients/${id}`}>
          <Text variant="small" strong>{t`Private notes`}</Text>
          <Text variant="small" numberOfLines={6}>
            {entry.notes}
          </Text>
        </Card>
      ) : null}
      <Namesakes entry={entry} />
    </>
  );
}
