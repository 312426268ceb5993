import { useLingui } from '@lingui/react/macro';
import type { OwnPortfolioItem } from '@tresse/contract/portfolio/schemas';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { UploadTile } from '@/features/photos/upload-tile';
import type { Uploads } from '@/features/photos/use-uploads';
import { useSkillNames } from '@/features/providers/skills';
import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useBreakpoint } from '@/ui/breakpoints';
import { IconButton } from '@/ui/icon-button';
import { joined } from '@/ui/joined';
import { Grid } from '@/ui/panes';
import { Skeleton } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { PHOTO_RATIO, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { ItemPicture } from './item-picture';

const TYPICAL_WIDTH = 200;

function Tiles({ children }: { children: ReactNode }) {
  return <Grid minWidth={useBreakpoint().medium ? 180 : 136}>{children}</Grid>;
}

const coverOf = (items: OwnPortfolioItem[]) => items.find(({ photo }) => photo !== null);

export function GridSkeleton(): ReactNode {
  return (
    <Tiles>
      {[1, 2, 3, 4].map((key) => (
        <Skeleton key={key} ratio={PHOTO_RATIO} />
      ))}
    </Tiles>
  );
}

interface PortfolioGridProps {
  items: OwnPortfolioItem[];
  uploads: Uploads;
  onOpen: (id: string) => void;
}

export function PortfolioGrid({ items, uploads, onOpen }: PortfolioGridProps): ReactNode {
  const { t } = useLingui();
  const skillNames = useSkillNames();
  const services = api.listServices.useQuery().data?.items;
  const isBookable = ({ photo, serviceId }: OwnPortfolioItem) =>
    photo && services?.some(({ id, active }) => active && id === serviceId);
  return (
    <Tiles>
      {items.map((item) => (
        <Touchable
          key={item.id}
          feedback="fade"
          style={styles.tile}
          onPress={() => onOpen(item.id)}
        >
          <ItemPicture item={item} width={TYPICAL_WIDTH} isCover={item === coverOf(items)} />
          <Stack>
            <Text variant="small" strong color={item.caption ? 'ink' : 'accent'} numberOfLines={2}>
              {item.caption || t`Add a caption`}
            </Text>
            <Text variant="caption" muted>
              {joined(skillNames[item.skill], isBookable(item) && t`Bookable`)}
            </Text>
          </Stack>
        </Touchable>
      ))}
      {uploads.items.map((upload) => (
        <UploadTile key={upload.key} upload={upload} uploads={uploads} width={TYPICAL_WIDTH} />
      ))}
    </Tiles>
  );
}

/** Buttons rather than dragging, so that it works with one thumb, a keyboard or a screen reader. */
export function ReorderGrid({ items: saved }: { items: OwnPortfolioItem[] }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const skillNames = useSkillNames();
  const [save] = api.movePortfolioItem.useMutation();
  // Her own order stands while moves are on their way, or a refetch would undo the latest.
  const [moved, setMoved] = useState<OwnPortfolioItem[]>();
  const items = moved ?? saved;
  const count = items.length;

  async function move(item: OwnPortfolioItem, position: number) {
    const order = items.filter((other) => other !== item);
    order.splice(position, 0, item);
    setMoved(order);

    const { error } = await save({ id: item.id, position });
    if (error) {
      setMoved(undefined);
      toast(describeError(error), 'danger');
    } else {
      const place = position + 1;
      toast(t`Moved to position ${place} of ${count}.`);
    }
  }

  return (
    <Tiles>
      {items.map((item, index) => {
        const number = index + 1;
        const name = item.caption || skillNames[item.skill];
        const moveTo = (position: number) => ({
          disabled: position === index || position < 0 || position >= count,
          onPress: () => void move(item, position),
        });
        return (
          <Stack key={item.id} role="group" aria-label={t`Photo ${number}: ${name}`}>
            <ItemPicture item={item} width={TYPICAL_WIDTH} isCover={item === coverOf(items)} />
            <Row justify="center">
              <IconButton
                icon={ArrowLeftToLine}
                label={t`Move photo ${number} to the front`}
                {...moveTo(0)}
              />
              <IconButton
                icon={ArrowLeft}
                label={t`Move photo ${number} earlier`}
                {...moveTo(index - 1)}
              />
              <IconButton
                icon={ArrowRight}
                label={t`Move photo ${number} later`}
                {...moveTo(index + 1)}
              />
            </Row>
          </Stack>
        );
      })}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.sm, paddingBottom: space.sm },
});
