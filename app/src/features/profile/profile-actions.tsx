import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Heart } from '@/features/favourites/heart';
import { useConfig } from '@/platform/public-config';
import { shareLink } from '@/platform/sharing/share-link';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/stack';
import { useToast } from '@/ui/toast';

interface ProfileActionsProps {
  stylist: ProviderProfile;
  /** Over a photo. */
  raised?: boolean;
}

export function ProfileActions({ stylist, raised }: ProfileActionsProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const config = useConfig();
  function share(base: string) {
    shareLink(`${base}/stylists/${stylist.handle}`, stylist.displayName).then(
      (outcome) => outcome === 'copied' && toast(t`Link copied.`),
      () => toast(t`Could not share the link.`, 'danger'),
    );
  }
  return (
    <Row>
      {config && (
        <IconButton
          icon={Share}
          label={t`Share this profile`}
          variant={raised ? 'raised' : 'plain'}
          onPress={() => share(config.publicUrl)}
        />
      )}
      <Heart stylist={stylist} raised={raised} />
    </Row>
  );
}
