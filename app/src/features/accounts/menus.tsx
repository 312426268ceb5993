import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';

import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

export function RoleMenus({ me }: { me: Me }): ReactNode {
  const { t } = useLingui();

  if (me.role === null || me.role === 'curator') return null;
  return (
    <>
      <Ruled>
        {me.role === 'client' && <ListRow icon={Heart} title={t`Favourites`} href="/favourites" />}
        <ListRow icon={UserPen} title={t`Edit profile`} href="/account/profile" />
      </Ruled>
      {me.role === 'provider' && <StudioMenus me={me} />}
    </>
  );
}

function StudioMenus({ me }: { me: Me }) {
  const { t } = useLingui();
  const approved = me.providerStatus === 'approved';
  return (
    <>
      <Section title={t`Your showcase`}>
        <Ruled>
          <ListRow icon={Store} title={t`Bio, skills and address`} href="/studio/profile" />
          <ListRow icon={Scissors} title={t`Services and prices`} href="/studio/services" />
          <ListRow icon={Images} title={t`Portfolio`} href="/studio/portfolio" />
          <ListRow icon={Star} title={t`Your reviews`} href="/studio/reviews" />
          <ListRow icon={QrCode} title={t`Your link and QR code`} href="/studio/share" />
          {approved && (
            <ListRow icon={Eye} title={t`See your public page`} href={`/stylists/${me.id}`} />
          )}
        </Ruled>
      </Section>
      <Section title={t`Your diary`}>
        <Ruled>
          <ListRow icon={Clock} title={t`Hours`} href="/studio/hours" />
          <ListRow icon={CalendarOff} title={t`Time off`} href="/studio/time-off" />
          <ListRow icon={SlidersHorizontal} title={t`Booking rules`} href="/studio/rules" />
        </Ruled>
      </Section>
    </>
  );
}
