import { useLingui } from '@lingui/react/macro';
import { MAX_SEARCH_LENGTH } from '@tresse/contract/discovery/schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useSettled } from '@/platform/use-settled';
import { useBreakpoint } from '@/ui/breakpoints';
import { SearchField } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface SearchBarProps {
  q: string | undefined;
  onSearch: (q: string | undefined) => void;
  place: string | undefined;
  onChoosePlace: () => void;
}

export function SearchBar({ q, onSearch, place, onChoosePlace }: SearchBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [typed, setTyped] = useTypedSearch(q, onSearch);
  const { cramped } = useBreakpoint();
  const where = place ?? t`Anywhere`;
  return (
    <Stack gap="sm" style={!cramped && styles.line}>
      <Stack grow={!cramped}>
        <SearchField
          label={t`Search for a style or a stylist`}
          placeholder={t`Style or name`}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
      <Touchable
        aria-label={t`Place: ${where}`}
        feedback="fade"
        onPress={onChoosePlace}
        style={[styles.place, !cramped && styles.beside]}
      >
        <Icon icon={MapPin} color="accent" />
        <Text strong color="accent" numberOfLines={1}>
          {where}
        </Text>
      </Touchable>
    </Stack>
  );
}

/** The text in the field. The search follows it after a pause, and it follows a link or a reset. */
function useTypedSearch(q: string | undefined, onSearch: SearchBarProps['onSearch']) {
  const [typed, setTyped] = useState(q ?? '');
  const settled = useSettled(typed.trim() || undefined);
  const [followed, setFollowed] = useState(q);
  if (q !== followed) {
    setFollowed(q);
    if (q !== settled) setTyped(q ?? '');
  }
  const search = useEffectEvent(() => {
    if (settled !== q) onSearch(settled);
  });
  useEffect(() => search(), [settled]);
  return [typed, setTyped] as const;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row' },
  beside: { maxWidth: '45%' },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
}));
