import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LogEntry } from '@tresse/contract/curation/schemas';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import type { Glyph } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { DELETED_ACCOUNT, FLAG_WORDS, nameOfCase } from './words';

const ACTIONS: Record<LogEntry['action'], [MessageDescriptor, Glyph]> = {
  approve: [msg`Application approved`, Check],
  reject: [msg`Application rejected`, X],
  hide: [msg`Content hidden`, EyeOff],
  hide_reply: [msg`Reply hidden`, EyeOff],
  keep: [msg`Content kept`, Check],
  dismiss: [msg`Dismissed`, Archive],
  uphold: [msg`Counted as attended`, Scale],
  lift: [msg`Counted as cancelled by the stylist`, Scale],
  suspend: [msg`Account suspended`, Ban],
  reinstate: [msg`Account reinstated`, RotateCcw],
  switch_on: [msg`Feature switched on`, ToggleRight],
  switch_off: [msg`Feature switched off`, ToggleLeft],
};

export function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { action, person, subject, flag, note, curatorEmail, at } = entry;
  const [name, icon] = ACTIONS[action];
  const about = joined(
    person && (person.displayName ?? t(DELETED_ACCOUNT)),
    subject && t(nameOfCase(subject, entry.isAboutReply)),
    flag && t(FLAG_WORDS[flag].name),
  );
  return (
    <ListRow
      strong
      icon={icon}
      title={action === 'dismiss' && subject === 'no_show' ? t`No-show kept` : t(name)}
      href={person?.displayName ? `/curation/accounts?open=${person.id}` : undefined}
    >
      {about ? <Text variant="small">{about}</Text> : null}
      {note ? <Text variant="small">{t`“${note}”`}</Text> : null}
      <Text variant="caption" muted>
        {joined(format.dateTime(at, 'dayMonthYear'), curatorEmail ?? t(DELETED_ACCOUNT))}
      </Text>
    </ListRow>
  );
}
