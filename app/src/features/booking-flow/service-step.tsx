import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ServiceRow } from '@/features/profile/service-row';
import { describeError } from '@/platform/i18n/describe-error';
import { useBreakpoint } from '@/ui/breakpoints';
import { Ruled } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Photo, type Picture } from '@/ui/photo';
import { Stack } from '@/ui/stack';

import { StepScreen } from './step-screen';
import type { Choices } from './use-choices';

const LOOK_WIDTH = 56;

const AFRESH = {
  lookId: undefined,
  variantId: undefined,
  addOnIds: undefined,
  extraIds: undefined,
  startAt: undefined,
  step: undefined,
  again: undefined,
};

export function ServiceStep({ choices }: { choices: Choices }): ReactNode {
  const { t } = useLingui();
  const { stylist, places, lapsed, advance } = choices;
  const { cramped } = useBreakpoint();
  const services = places.length > 0 ? stylist.services : [];
  const looks = services.map(({ id }) => stylist.portfolio.find((look) => look.serviceId === id));
  const pictured = !cramped && looks.some(Boolean);
  return (
    <StepScreen choices={choices} step={1} title={t`Choose a service`}>
      {lapsed && <Notice tone="caution" message={describeError({ code: 'service_unavailable' })} />}
      {services.length === 0 && (
        <EmptyState
          icon={CalendarX}
          title={
            places.length > 0
              ? t`No services to book yet.`
              : t`Home visits can’t be booked at the moment.`
          }
          action={{ label: t`Find a stylist`, href: '/' }}
        />
      )}
      <Ruled>
        {services.map((service, index) => (
          <ServiceRow
            key={service.id}
            service={service}
            currency={stylist.currency}
            leading={pictured && <Look photo={looks[index]?.photo} />}
            chevron={!pictured}
            onPress={() => advance({ ...AFRESH, serviceId: service.id })}
          />
        ))}
      </Ruled>
    </StepScreen>
  );
}

/** A bare frame would pass for a photo that is still loading. */
function Look({ photo }: { photo: Picture | undefined }) {
  return (
    <Stack>
      <Photo fixed photo={photo} alt="" width={LOOK_WIDTH} />
      {!photo && (
        <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Icon icon={Scissors} color="inkMuted" />
        </Stack>
      )}
    </Stack>
  );
}
