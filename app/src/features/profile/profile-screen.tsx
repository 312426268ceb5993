import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { ReportButton } from '@/features/curation/report-button';
import { ProviderReviews } from '@/features/reviews/provider-reviews';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { dismissPreview } from '@/platform/preview/dismiss';
import { useUserId } from '@/platform/session/session';
import { BackButton } from '@/ui/back-button';
import { useBreakpoint } from '@/ui/breakpoints';
import { Divider } from '@/ui/divider';
import { Columns } from '@/ui/panes';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { BookingBar } from './booking-bar';
import { useCanBook } from './booking-link';
import { Bio, Identity } from './identity';
import { Portfolio } from './portfolio';
import { Hours, Whereabouts } from './practical';
import { ProfileActions } from './profile-actions';
import { ServiceMenu } from './service-menu';
import { StylistGone } from './stylist-gone';

export function ProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { medium } = useBreakpoint();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = api.getProvider.useQuery({ id });
  useEffect(() => {
    if (!query.isLoading) dismissPreview();
  }, [query.isLoading]);
  // Unlike an outage, this makes the cached profile untrue.
  const gone = errorCodeOf(query.error) === 'not_found';
  if (query.currentData && !gone) {
    return <Profile stylist={query.currentData} onRefresh={query.refetch} />;
  }
  return (
    <Screen title={t`Stylist`} back="/" width="wide">
      {gone ? (
        <StylistGone />
      ) : (
        <Waiting
          query={query}
          failed={t`Could not load this stylist`}
          loading={
            <>
              <Skeleton ratio={medium ? 3 : 1} />
              <SkeletonRows avatar />
            </>
          }
        />
      )}
    </Screen>
  );
}

function Profile({ stylist, onRefresh }: { stylist: ProviderProfile; onRefresh: () => unknown }) {
  const { medium, wide, gutter } = useBreakpoint();
  const canBook = useCanBook();
  const isOwn = useUserId() === stylist.id;
  const pictured = stylist.portfolio.length > 0;
  const overPhoto = pictured && !medium;

  const controls = (
    <Row justify="space-between" style={overPhoto ? OVER_PHOTO : { padding: space.xs }}>
      <BackButton to="/" raised={overPhoto} />
      <ProfileActions stylist={stylist} raised={overPhoto} />
    </Row>
  );
  const practical = (
    <>
      <Whereabouts stylist={stylist} />
      <Divider />
      <Hours stylist={stylist} />
    </>
  );
  return (
    <Screen
      title={stylist.displayName}
      header={false}
      bleed
      width="wide"
      onRefresh={onRefresh}
      wideFooter
      footer={canBook && <BookingBar stylist={stylist} />}
    >
      {medium ? (
        <Stack gap="xl" style={{ paddingHorizontal: gutter, paddingTop: space.xxl }}>
          <Row gap="sm">
            <Stack style={{ marginLeft: -space.md }}>
              <BackButton to="/" />
            </Stack>
            <Stack grow>
              <Identity stylist={stylist} />
            </Stack>
            <ProfileActions stylist={stylist} />
          </Row>
          {pictured && <Portfolio stylist={stylist} />}
        </Stack>
      ) : (
        <Stack>
          {controls}
          {pictured && <Portfolio stylist={stylist} />}
          <Stack style={{ paddingHorizontal: gutter, paddingTop: space.lg }}>
            <Identity stylist={stylist} />
          </Stack>
        </Stack>
      )}
      <Stack style={{ paddingHorizontal: gutter }}>
        <Columns
          main={
            <>
              <Bio stylist={stylist} />
              <Divider />
              <ServiceMenu stylist={stylist} />
              <Divider />
              <ProviderReviews provider={stylist} />
            </>
          }
          aside={
            <>
              {!wide && <Divider />}
              {practical}
              {!isOwn && (
                <Row style={{ marginLeft: -space.md }}>
                  <ReportButton subject="profile" id={stylist.id} />
                </Row>
              )}
            </>
          }
        />
      </Stack>
    </Screen>
  );
}

const OVER_PHOTO = {
  position: 'absolute',
  top: space.sm,
  left: space.sm,
  right: space.sm,
  zIndex: 1,
  pointerEvents: 'box-none',
} as const;
