import { useLingui } from '@lingui/react/macro';
import { FlagName } from '@tresse/contract/system/flags';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { SwitchRow } from '@/ui/choices';
import { Ruled } from '@/ui/divider';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { FLAG_WORDS } from './words';

export function FlagsScreen(): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const query = api.getConfig.useQuery();
  const [switchFlag, { error }] = api.switchFlag.useMutation();
  return (
    <Screen title={t`Features`} back="/account">
      <Text muted>{t`A change applies to everyone straight away, and is logged.`}</Text>
      {error && <Notice tone="danger" message={describeError(error)} />}
      <QueryView
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load the features`}
        empty={null}
      >
        {({ flags }) => (
          <Ruled>
            {FlagName.options.map((name) => (
              <SwitchRow
                key={name}
                label={t(FLAG_WORDS[name].name)}
                hint={t(FLAG_WORDS[name].effect)}
                value={flags[name]}
                disabled={!online}
                onChange={(enabled) => void switchFlag({ name, enabled })}
              />
            ))}
          </Ruled>
        )}
      </QueryView>
    </Screen>
  );
}
