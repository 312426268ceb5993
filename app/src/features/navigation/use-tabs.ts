import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { usePathname } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Search from 'lucide-react-native/icons/search';

import { useMe } from '@/platform/session/session';
import type { Glyph } from '@/ui/icon';

export interface Tab {
  href: string;
  label: string;
  icon: Glyph;
  current: boolean;
}

/** `within` matches the deeper screens on which the side bar still marks the tab. */
const tab = (href: string, name: MessageDescriptor, icon: Glyph, within?: RegExp) => ({
  href,
  name,
  icon,
  within,
});

const ACCOUNT = tab('/account', msg`Account`, CircleUser, /^\/(account|studio|favourites)/);

const FOR_CLIENTS = [
  tab('/', msg`Discover`, Search, /^\/(stylists|book)\//),
  tab('/appointments', msg`Appointments`, CalendarDays, /^\/bookings\//),
  ACCOUNT,
];

const DASHBOARD = tab('/dashboard', msg`Appointments`, CalendarDays, /^\/bookings\//);
const APPLICATION = tab('/application', msg`Application`, ClipboardCheck);

const FOR_CURATORS = [tab('/curation', msg`Applications`, ClipboardCheck), ACCOUNT];

function tabsOf(me: Me | undefined) {
  if (me?.role === 'curator') return FOR_CURATORS;
  if (me?.role !== 'provider') return FOR_CLIENTS;
  return [me.providerStatus === 'approved' ? DASHBOARD : APPLICATION, ACCOUNT];
}

export function useTabs(): Tab[] {
  const { t } = useLingui();
  const pathname = usePathname();

  return tabsOf(useMe()).map(({ href, name, icon, within }) => {
    const label = t(name);
    const current = pathname === href || Boolean(within?.test(pathname));
    return { href, label, icon, current };
  });
}
