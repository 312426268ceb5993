import { useLingui } from '@lingui/react/macro';
import type { OwnPortfolioItem } from '@tresse/contract/portfolio/schemas';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface ItemPictureProps {
  item: OwnPortfolioItem;
  width: number;
  isCover: boolean;
}

export function ItemPicture({ item, width, isCover }: ItemPictureProps): ReactNode {
  const { t } = useLingui();
  return (
    <View>
      <Photo photo={item.photo} alt="" width={width} />
      {!item.photo && (
        <Stack
          gap="sm"
          padding="md"
          align="center"
          justify="center"
          style={StyleSheet.absoluteFill}
        >
          <Icon icon={EyeOff} size="lg" color="danger" />
          <Text variant="small" strong color="danger" align="center">
            {t`Hidden by our curators`}
          </Text>
        </Stack>
      )}
      {isCover && (
        <View style={styles.badge}>
          <Badge tone="accent" label={t`Cover`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
