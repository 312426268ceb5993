import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Pager } from './pager';
import type { PagerProps } from './pager-props';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';

/** Photos, one at a time. The arrows serve whoever cannot swipe. */
export function Carousel<Item>({
  label,
  ...pager
}: PagerProps<Item> & { label: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { index, items, onIndexChange } = pager;
  const last = items.length - 1;
  return (
    <View role="group" aria-label={label} style={{ width: pager.width }}>
      <Pager {...pager} />
      {last > 0 && (
        <>
          <View style={[styles.arrow, { left: space.xs }]}>
            <IconButton
              variant="raised"
              icon={ChevronLeft}
              label={t`Previous photo`}
              onPress={() => onIndexChange(index === 0 ? last : index - 1)}
            />
          </View>
          <View style={[styles.arrow, { right: space.xs }]}>
            <IconButton
              variant="raised"
              icon={ChevronRight}
              label={t`Next photo`}
              onPress={() => onIndexChange(index === last ? 0 : index + 1)}
            />
          </View>
          <View style={styles.counter}>
            <Text variant="caption" strong aria-live="polite">
              {index + 1} / {items.length}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  arrow: { position: 'absolute', top: '50%', marginTop: -TARGET / 2 },
  counter: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
