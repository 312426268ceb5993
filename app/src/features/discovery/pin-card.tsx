import { useLingui } from '@lingui/react/macro';
import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/platform/api/api';
import { Card } from '@/ui/card';
import { focusOnOpen, useReturnFocus } from '@/ui/focus';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { shadows, space } from '@/ui/tokens';

import { StylistCard } from './stylist-card';
import { wishesOf } from './wishes';

interface PinCardProps {
  /** The stylists behind one pin. */
  ids: string[];
  search: ProviderFilters;
  onClose: () => void;
}

const PHOTO_WIDTH = 104;

export function PinCard({ ids, search, onClose }: PinCardProps): ReactNode {
  const { t } = useLingui();
  const [turns, setTurns] = useState(0);
  const count = ids.length;
  const index = turns % count;
  const position = index + 1;
  const card = api.getProviderCard.useQuery({ ...search, id: ids[index] ?? '' });
  useReturnFocus();
  return (
    <Card padding="sm" gap="none" style={{ boxShadow: shadows.high }}>
      <Row align="flex-start">
        <View ref={focusOnOpen} tabIndex={-1} style={{ flex: 1 }}>
          <QueryView
            query={card}
            loading={<SkeletonRows count={2} avatar />}
            failed={t`Could not load this stylist`}
            empty={null}
          >
            {(stylist) => (
              <StylistCard
                beside
                stylist={stylist}
                wishes={wishesOf(search)}
                photoWidth={PHOTO_WIDTH}
              />
            )}
          </QueryView>
        </View>
        <Stack style={{ margin: -space.sm }}>
          <IconButton icon={X} label={t`Close`} color="inkMuted" onPress={onClose} />
        </Stack>
      </Row>
      {count > 1 && (
        <Row justify="space-between" style={{ marginBottom: -space.sm }}>
          <IconButton
            icon={ChevronLeft}
            label={t`Previous stylist`}
            onPress={() => setTurns(index + count - 1)}
          />
          <Text variant="small" muted aria-live="polite">
            {t`${position} of ${count} here`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t`Next stylist`}
            onPress={() => setTurns(position)}
          />
        </Row>
      )}
    </Card>
  );
}
