import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { isHopeless, type Uploads } from '@/features/photos/use-uploads';
import { describeError } from '@/platform/i18n/describe-error';
import { Notice } from '@/ui/notice';

/** For the fixed bar, since the photos on their way are at the end of the grid, often out of sight. */
export function UploadStatus({ uploads }: { uploads: Uploads }): ReactNode {
  const { t } = useLingui();
  const count = uploads.items.length;
  const failed = uploads.items.filter(({ error }) => error !== undefined);
  const [first] = failed;
  if (!first) {
    const sending = plural(count, { one: 'Adding # photo…', other: 'Adding # photos…' });
    return <Notice tone="accent" message={sending} />;
  }
  const lost = failed.length;
  const retry = () => failed.filter(({ error }) => !isHopeless(error)).forEach(uploads.retry);
  return (
    <Notice
      tone="danger"
      title={plural(lost, { one: 'A photo wasn’t added', other: '# photos weren’t added' })}
      message={describeError(first.error)}
      action={
        isHopeless(first.error)
          ? { label: t`Leave it out`, onPress: () => uploads.remove(first) }
          : { label: t`Send again`, onPress: retry }
      }
    />
  );
}
