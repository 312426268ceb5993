import { useLingui } from '@lingui/react/macro';
import type { Dashboard } from '@tresse/contract/dashboard/schemas';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';

import { InboxBell } from '@/features/notifications/inbox-bell';
import { PushOffer } from '@/features/notifications/push-offer';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Grid } from '@/ui/panes';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';

import { Day, Requests } from './agenda';
import { Revenue, Satisfaction } from './figures';
import { NotBookable } from './not-bookable';

const SHORTCUT_WIDTH = 150;

export function DashboardScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = api.getDashboard.useQuery();
  return (
    <Screen
      title={t`Dashboard`}
      subtitle={query.data && format.date(query.data.date, 'long')}
      width="wide"
      actions={<InboxBell />}
      onRefresh={query.refetch}
    >
      <NotBookable />
      <QueryView
        query={query}
        loading={<SkeletonRows avatar count={6} />}
        failed={t`Could not load your dashboard`}
        empty={null}
      >
        {(dashboard) => <Sections {...dashboard} />}
      </QueryView>
      <Shortcuts />
    </Screen>
  );
}

/** When wide, each column runs on by itself, and the figures fill the room that requests leave. */
function Sections(dashboard: Dashboard) {
  const day = <Day {...dashboard} />;
  const satisfaction = <Satisfaction {...dashboard} />;
  const { wide } = useBreakpoint();
  const isSplit = wide && dashboard.requestCount > 0;
  return (
    <Row gap="xxxl" align="flex-start">
      <Stack grow gap="xl">
        <Requests {...dashboard} />
        {!wide && day}
        <PushOffer about="requests" />
        <Revenue {...dashboard} />
        {!isSplit && satisfaction}
      </Stack>
      {wide && (
        <Stack grow gap="xl">
          {day}
          {isSplit && satisfaction}
        </Stack>
      )}
    </Row>
  );
}

function Shortcuts() {
  const { t } = useLingui();
  const textScale = useTextScale();
  const { wide } = useBreakpoint();
  const shortcuts = [
    { icon: Inbox, label: t`Requests`, href: '/requests' },
    { icon: CalendarDays, label: t`Calendar`, href: '/calendar' },
    { icon: Scissors, label: t`Services`, href: '/studio/services' },
    { icon: Images, label: t`Portfolio`, href: '/studio/portfolio' },
    { icon: CalendarOff, label: t`Time off`, href: '/studio/time-off' },
    { icon: QrCode, label: t`My link`, href: '/studio/share' },
  ];
  return (
    <Grid minWidth={SHORTCUT_WIDTH * textScale * (wide ? 2 : 1)}>
      {shortcuts.map(({ icon, label, href }) => (
        <Card key={href} href={href}>
          <Row gap="md">
            <Icon icon={icon} color="accent" />
            <Text strong>{label}</Text>
          </Row>
        </Card>
      ))}
    </Grid>
  );
}
