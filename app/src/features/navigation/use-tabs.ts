import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { usePathname } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';

import { useMe } from '@/platform/session/session';
import type { Glyph } from '@/ui/icon';

import { useBadges } from './use-badges';

import { isApplying } from './home';

export interface Tab {
  href: string;
  label: string;
  /** The label, with the count. */
  spoken: string;
  icon: Glyph;
  count: number;
  current: boolean;
}

/** `within` matches the deeper screens on which the side bar still marks the tab. */
const tab = (href: string, name: MessageDescriptor, icon: Glyph, within?: RegExp) => ({
  href,
  name,
  icon,
  within,
});

const MESSAGES = tab('/messages', msg`Messages`, MessageCircle, /^\/messages\//);
const ACCOUNT = tab(
  '/account',
  msg`Account`,
  CircleUser,
  /^\/(account|studio(?!\/new-booking)|legal|inbox|favourites|curation\/flags)/,
);

const FOR_CLIENTS = [
  tab('/', msg`Discover`, Search, /^\/(stylists|book)\//),
  tab('/appointments', msg`Appointments`, CalendarDays, /^\/bookings\//),
  MESSAGES,
  ACCOUNT,
];

const DASHBOARD = tab(
  '/dashboard',
  msg({ message: 'Dashboard', context: 'tab' }),
  LayoutDashboard,
  /^\/requests/,
);
const APPLICATION = tab('/application', msg`Application`, ClipboardCheck);
const FOR_STYLISTS = [
  tab('/calendar', msg`Calendar`, CalendarDays, /^\/(bookings\/|studio\/new-booking)/),
  MESSAGES,
  tab('/clients', msg`Clients`, BookUser, /^\/clients\//),
  ACCOUNT,
];

const FOR_CURATORS = [
  tab('/curation', msg`Applications`, ClipboardCheck),
  tab('/curation/reports', msg`Reports`, Flag),
  tab('/curation/accounts', msg`Accounts`, Users),
  tab('/curation/log', msg`Log`, ScrollText),
  // Beside “Accounts”, its usual name would be mistaken for it.
  { ...ACCOUNT, name: msg`My account` },
];

function tabsOf(me: Me | undefined) {
  if (me?.role === 'curator') return FOR_CURATORS;
  if (me?.role !== 'provider') return FOR_CLIENTS;
  return [isApplying(me) ? APPLICATION : DASHBOARD, ...FOR_STYLISTS];
}

export function useTabs(): Tab[] {
  const { t } = useLingui();
  const pathname = usePathname();
  const badges = useBadges();

  return tabsOf(useMe()).map(({ href, name, icon, within }) => {
    const label = t(name);
    const count = badges[href] ?? 0;
    const spoken = count > 0 ? t`${label}, ${count} waiting` : label;
    const current = pathname === href || Boolean(within?.test(pathname));
    return { href, label, spoken, icon, count, current };
  });
}
