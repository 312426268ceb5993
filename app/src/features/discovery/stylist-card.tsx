import { useLingui } from '@lingui/react/macro';
import type { ProviderCard } from '@tresse/contract/discovery/schemas';
import { addDays } from '@tresse/contract/time/dates';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heart } from '@/features/favourites/heart';
import { useSkillNames } from '@/features/providers/skills';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { Photo } from '@/ui/photo';
import { Row, Stack } from '@/ui/stack';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface StylistCardProps {
  stylist: ProviderCard;
  /** About how wide the photo is drawn. */
  photoWidth: number;
  /** The facts beside the photo instead of beneath it. */
  beside?: boolean;
  priority?: boolean;
  /** From `wishesOf`. */
  wishes?: string;
}

/** Memoised, or each page that arrives would draw every card on screen again. */
export const StylistCard = memo(function StylistCard({
  stylist,
  photoWidth,
  beside,
  priority,
  wishes = '',
}: StylistCardProps) {
  const photo = stylist.cover ?? stylist.photo;
  return (
    <View>
      <Touchable
        href={`/stylists/${stylist.handle}${wishes}`}
        feedback="fade"
        style={[styles.card, beside && styles.beside]}
      >
        <View>
          <Photo photo={photo} alt="" width={photoWidth} fixed={beside} priority={priority} />
          {!photo && (
            <View style={styles.initial}>
              <Avatar always name={stylist.displayName} size="lg" />
            </View>
          )}
        </View>
        <Stack grow={beside}>
          <Facts stylist={stylist} />
        </Stack>
      </Touchable>
      <View style={[styles.heart, beside ? { left: 0 } : { right: 0 }]}>
        <Heart stylist={stylist} raised />
      </View>
    </View>
  );
});

function Facts({ stylist }: { stylist: ProviderCard }) {
  const { t } = useLingui();
  const format = useFormat();
  const skillNames = useSkillNames();
  const { distanceKm, lowestPriceCents, nextFreeAt } = stylist;
  const km = distanceKm === null ? undefined : format.number(Math.max(1, distanceKm));
  const price =
    lowestPriceCents === null ? undefined : format.price(lowestPriceCents, stylist.currency);
  return (
    <Stack gap="xxs">
      <Text variant="name" numberOfLines={2}>
        {stylist.displayName}
      </Text>
      <Text variant="small" muted numberOfLines={1}>
        {stylist.skills.map((skill) => skillNames[skill]).join(', ')}
      </Text>
      <Row>
        <Text variant="small" muted numberOfLines={1}>
          {stylist.town}
        </Text>
        {km && (
          <Text variant="small" muted style={{ flexShrink: 0 }}>
            {`\u00a0· ${t`about ${km} km`}`}
          </Text>
        )}
      </Row>
      <Row wrap justify="space-between" style={{ columnGap: space.sm }}>
        {price && (
          <Text variant="small" strong>
            {t`From ${price}`}
          </Text>
        )}
        <Rating average={stylist.ratingAvg} count={stylist.ratingCount} />
      </Row>
      {nextFreeAt && <NextFree at={nextFreeAt} zone={stylist.timezone} />}
    </Stack>
  );
}

function NextFree({ at, zone }: { at: string; zone: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const today = format.localDate(useNow());
  const time = format.time(at);
  const day = format.day(at);
  const soon: Record<string, string> = {
    [today]: t`Free today, ${time}`,
    [addDays(today, 1)]: t`Free tomorrow, ${time}`,
  };
  const city = zoneName(format.zone);
  return (
    // Marked so that the saved copy of Discover, which may be days old, does not show it.
    <Text testID="perishable" variant="caption" strong color="positive">
      {soon[format.localDate(at)] ?? t`Free ${day}, ${time}`}
      {!clocksAgree(at, zone, format.zone) && ` ${t`(${city} time)`}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderRadius: radius.photo },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  initial: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  heart: { position: 'absolute', top: 0 },
});
