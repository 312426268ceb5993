import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Service } from '@tresse/contract/services/schemas';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';

import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface ServiceNotesProps {
  service: Service;
  /** In a visit of several services. */
  named?: boolean;
  /** How many people have it. */
  heads?: number;
}

/** What the client must know before she comes: whose hair is used, and how to prepare. */
export function ServiceNotes({ service, named, heads = 1 }: ServiceNotesProps): ReactNode {
  const { t } = useLingui();
  const { hair, hairPacks, preparation } = service;
  const packs = (hairPacks ?? 0) * heads;
  if (hair === 'none' && !preparation) return null;
  const toBring = packs
    ? t({
        message: plural(packs, { one: 'Bring # pack of hair.', other: 'Bring # packs of hair.' }),
      })
    : t`Bring your own hair extensions.`;
  return (
    <Stack gap="sm">
      {named && <Text strong>{service.name}</Text>}
      {hair !== 'none' && (
        <Notice
          icon={ShoppingBag}
          message={hair === 'brought' ? toBring : t`Hair extensions are included in the price.`}
        />
      )}
      {preparation ? (
        <Notice icon={ListChecks} title={t`How to prepare`} message={preparation} />
      ) : null}
    </Stack>
  );
}
