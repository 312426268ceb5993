import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Shield from 'lucide-react-native/icons/shield';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

export function RoleMenus({ me }: { me: Me }): ReactNode {
  const { t } = useLingui();

  if (me.role === null) return null;
  if (me.role === 'curator') {
    return <ListRow icon={ToggleRight} title={t`Features`} href="/curation/flags" />;
  }
  return (
    <>
      <Ruled>
        <ListRow icon={Bell} title={t`Notifications`} href="/inbox" />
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
      <Section title={t`Your page`}>
        <Ruled>
          <ListRow icon={Store} title={t`Bio, specialities and address`} href="/studio/profile" />
          <ListRow icon={Scissors} title={t`Services and prices`} href="/studio/services" />
          <ListRow icon={Images} title={t`Portfolio`} href="/studio/portfolio" />
          <ListRow icon={Star} title={t`Your reviews`} href="/studio/reviews" />
          <ListRow icon={QrCode} title={t`Your link and QR code`} href="/studio/share" />
          {approved && (
            <ListRow icon={Eye} title={t`See your public page`} href={`/stylists/${me.id}`} />
          )}
        </Ruled>
      </Section>
      <Section title={t`Your calendar`}>
        <Ruled>
          <ListRow icon={Inbox} title={t`Requests`} href="/requests" />
          <ListRow icon={Clock} title={t`Hours`} href="/studio/hours" />
          <ListRow icon={CalendarOff} title={t`Time off`} href="/studio/time-off" />
          <ListRow icon={SlidersHorizontal} title={t`Booking rules`} href="/studio/rules" />
          <ListRow icon={CalendarSync} title={t`Calendar feed`} href="/studio/calendar-feed" />
          <ListRow icon={ReceiptText} title={t`Revenue`} href="/studio/takings" />
        </Ruled>
      </Section>
    </>
  );
}

export function PrivacyMenu({ me }: { me: Me }): ReactNode {
  const { t } = useLingui();
  const member = me.role === 'client' || me.role === 'provider';
  return (
    <Section title={t`Privacy`}>
      <Ruled>
        {member && <ListRow icon={Ban} title={t`Blocked people`} href="/account/blocked" />}
        <ListRow icon={Download} title={t`My data`} href="/account/data" />
        <ListRow icon={UserX} title={t`Delete my account`} href="/account/delete" />
      </Ruled>
    </Section>
  );
}

export function AboutMenu(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`About Tresse`}>
      <Ruled>
        <ListRow icon={BadgeCheck} title={t`Reviews and ranking`} href="/legal/ranking" />
        <ListRow icon={FileText} title={t`Terms of use`} href="/legal/terms" />
        <ListRow icon={Shield} title={t`Privacy policy`} href="/legal/privacy" />
        <ListRow icon={Mail} title={t`Contact us`} href="/legal/contact" />
      </Ruled>
    </Section>
  );
}
