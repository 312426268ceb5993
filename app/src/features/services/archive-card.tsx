import { useLingui } from '@lingui/react/macro';
import type { Service } from '@tresse/contract/services/schemas';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

/** Either way it can be undone with the same button, so it asks no question. */
export function ArchiveCard({ service: { id, active } }: { service: Service }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const archiving = api.archiveService.useMutation();
  const restoring = api.restoreService.useMutation();
  const [change, { isLoading, error }] = active ? archiving : restoring;

  async function toggle() {
    const { data } = await change({ id });
    if (data) toast(data.active ? t`Back on your menu.` : t`Service archived.`);
  }

  return (
    <Card gap="md">
      <Text variant="small" muted>
        {active
          ? t`An archived service can no longer be booked. Appointments already made are kept.`
          : t`This service is archived: clients can’t see it.`}
      </Text>
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
      <Button
        variant="secondary"
        icon={active ? Archive : ArchiveRestore}
        label={active ? t`Archive this service` : t`Put it back on my menu`}
        busy={isLoading}
        onPress={() => void toggle()}
      />
    </Card>
  );
}
