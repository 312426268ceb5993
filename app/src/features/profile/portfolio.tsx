import { useLingui } from '@lingui/react/macro';
import type { PortfolioItem } from '@tresse/contract/portfolio/schemas';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LazyReportSheet } from '@/features/curation/lazy-report-sheet';
import { ReportButton } from '@/features/curation/report-button';
import { useSkillNames } from '@/features/providers/skills';
import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button, type ButtonProps } from '@/ui/button';
import { Carousel } from '@/ui/carousel';
import { Chip } from '@/ui/chip';
import { RING_INSIDE, UNDER_RING } from '@/ui/focus-ring';
import { joined } from '@/ui/joined';
import { Photo } from '@/ui/photo';
import { PhotoViewer } from '@/ui/photo-viewer';
import { useSize } from '@/ui/size';
import { Row, Stack } from '@/ui/stack';
import { InBar, Text } from '@/ui/text';
import { PHOTO_RATIO, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useBookingLink, useCanBook } from './booking-link';

/** A carousel from edge to edge on a phone, and a row of photos when there is room. */
export function Portfolio({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const skillNames = useSkillNames();
  const { medium, wide, gutter } = useBreakpoint();
  const [{ width }, onLayout] = useSize(useWindowDimensions());
  const [turnedTo, setTurnedTo] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);
  const close = () => setViewed(null);
  const [reportedId, setReportedId] = useState<string>();
  function report(photoId: string) {
    close();
    setReportedId(photoId);
  }

  // A visitor would be sent to sign in behind the viewer.
  const me = useMe();
  const mayReport = Boolean(me?.role) && me?.id !== stylist.id;

  const looks = stylist.portfolio;
  const count = looks.length;
  const index = Math.min(turnedTo, count - 1);
  const current = looks[index];
  const abreast = wide ? 4 : 3;
  const captionOf = (look: PortfolioItem) => look.caption || skillNames[look.skill];

  function renderPhoto(look: PortfolioItem, position: number) {
    const caption = captionOf(look);
    return (
      <Touchable
        aria-label={t`Enlarge: ${caption}`}
        feedback="fade"
        onPress={() => setViewed(position)}
        style={RING_INSIDE}
      >
        <Stack style={UNDER_RING}>
          <Photo
            photo={look.photo}
            alt=""
            width={medium ? width / abreast : width}
            shape={medium ? 'photo' : 'square'}
            priority={position === 0}
          />
        </Stack>
      </Touchable>
    );
  }

  return (
    <Stack onLayout={onLayout}>
      {medium ? (
        <Row gap="md" align="flex-start">
          {looks.slice(0, abreast).map((look, position) => (
            <Stack key={look.id} grow style={{ maxWidth: `${100 / abreast}%` }}>
              {renderPhoto(look, position)}
              <Text variant="small" muted numberOfLines={1} style={styles.caption}>
                {captionOf(look)}
              </Text>
              <BookLook
                stylist={stylist}
                look={look}
                variant="quiet"
                compact
                style={styles.under}
              />
            </Stack>
          ))}
          {count > abreast && (
            <Stack style={styles.all}>
              <Chip icon={Images} label={t`All ${count} photos`} onPress={() => setViewed(0)} />
            </Stack>
          )}
        </Row>
      ) : (
        <>
          <Carousel
            label={t`Portfolio`}
            items={looks}
            width={width}
            height={width / PHOTO_RATIO}
            index={index}
            onIndexChange={setTurnedTo}
            renderItem={renderPhoto}
          />
          {current && (
            <Row
              gap="sm"
              justify="space-between"
              style={[styles.strip, { paddingHorizontal: gutter }]}
            >
              <InBar>
                <Text variant="small" muted numberOfLines={2}>
                  {captionOf(current)}
                </Text>
                <BookLook
                  stylist={stylist}
                  look={current}
                  variant="quiet"
                  compact
                  style={styles.beside}
                />
              </InBar>
            </Row>
          )}
        </>
      )}
      <PhotoViewer
        photos={looks}
        index={viewed}
        onClose={close}
        renderActions={(look) => (
          <>
            <BookLook stylist={stylist} look={look} onPress={close} />
            {mayReport && (
              <ReportButton
                subject="photo"
                id={look.photo.id}
                onOpen={() => report(look.photo.id)}
              />
            )}
          </>
        )}
      />
      {reportedId && (
        <LazyReportSheet subject="photo" id={reportedId} onClose={() => setReportedId(undefined)} />
      )}
    </Stack>
  );
}

interface BookLookProps extends Omit<ButtonProps, 'label'> {
  stylist: ProviderProfile;
  look: PortfolioItem;
}

function BookLook({ stylist, look, ...button }: BookLookProps) {
  const { t } = useLingui();
  const canBook = useCanBook();
  const linkTo = useBookingLink(stylist.id);
  const service = stylist.services.find(({ id }) => id === look.serviceId);
  if (!canBook || !service) return null;
  const label = t`Book this look`;
  return (
    <Button
      {...button}
      label={label}
      accessibilityLabel={joined(label, service.name)}
      href={linkTo(service.id, look.id)}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: space.sm },
  under: { alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.sm },
  all: { position: 'absolute', top: space.xs, right: space.sm },
  strip: { minHeight: TARGET, paddingTop: space.xs, marginBottom: -space.sm },
  beside: { marginRight: -space.md, maxWidth: '60%' },
});
