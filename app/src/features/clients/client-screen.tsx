import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';

import { EntryDetail } from './entry-detail';

export function ClientScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t`Client book`} back="/clients" scroll={false}>
      <EntryDetail id={id} onRemoved={() => router.dismissTo('/clients')} />
    </Screen>
  );
}
