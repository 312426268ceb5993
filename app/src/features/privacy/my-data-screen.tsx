import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function MyDataScreen(): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const [download, { isLoading, isSuccess, error }] = api.downloadMyData.useMutation();

  return (
    <Screen title={t`My data`} back="/account" width="form">
      <Text>{t`One zip file with everything that Tresse holds about you.`}</Text>
      <Ruled>
        <ListRow
          icon={FileText}
          title={t`Your records`}
          subtitle={t`Profile, appointments, messages, reviews and the rest, in a JSON file that other programs can read.`}
        />
        <ListRow
          icon={Images}
          title={t`Your photos`}
          subtitle={t`Each in the largest size that we keep.`}
        />
      </Ruled>
      {error && <Notice tone="danger" message={describeError(error)} />}
      {isSuccess && (
        <Notice tone="positive" message={t`Your file is ready. Keep it somewhere private.`} />
      )}
      <Button
        icon={Download}
        label={t`Download my data`}
        busy={isLoading}
        disabled={!online && t`You’re offline.`}
        onPress={() => void download({ filename: 'tresse.zip' })}
      />
    </Screen>
  );
}
