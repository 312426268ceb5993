import { useLingui } from '@lingui/react/macro';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Page not found`} back="/">
      <EmptyState
        icon={Signpost}
        title={t`This link leads nowhere`}
        message={t`It may be incomplete, or the page may have moved.`}
        action={{ label: t`Go to the home screen`, href: '/', replace: true }}
      />
    </Screen>
  );
}
