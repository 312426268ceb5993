import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import { openLink } from '@/platform/sharing/links';
import { Badge } from '@/ui/badge';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import type { Glyph } from '@/ui/icon';
import { Portrait } from '@/ui/portrait';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { space } from '@/ui/tokens';

import { EntryMenu } from './entry-menu';
import { EntrySheet } from './entry-sheet';

/** Unlike `grow`, it keeps its own width, so a full row wraps. */
const FILL = { flexGrow: 1 };

interface EntryCardProps {
  entry: BookEntry;
  onMerge: () => void;
  onRemoved: () => void;
}

export function EntryCard({ entry, ...menu }: EntryCardProps): ReactNode {
  const { t } = useLingui();
  const [editing, setEditing] = useState(false);
  const contacts = [entry.phoneText, entry.email].filter(Boolean);
  const edit = () => setEditing(true);
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <Portrait
          name={entry.name}
          photo={entry.photo}
          action={<EntryMenu entry={entry} onEdit={edit} {...menu} />}
        >
          {entry.userId && <Badge tone="accent" label={t`Books on Tresse`} />}
        </Portrait>
        {contacts.length > 0 && (
          <Row wrap style={{ columnGap: space.lg }}>
            {contacts.map((contact) => (
              <Text key={contact} muted selectable style={{ maxWidth: '100%' }}>
                {contact}
              </Text>
            ))}
          </Row>
        )}
      </Stack>
      <Actions entry={entry} />
      <Figures entry={entry} />
      <Section
        title={t`Private notes`}
        action={
          <Button
            compact
            variant="quiet"
            icon={Pencil}
            label={t`Edit`}
            accessibilityLabel={t`Edit the notes`}
            onPress={edit}
          />
        }
      >
        <Text selectable muted={!entry.notes}>
          {entry.notes || t`Hair type, colours, sensitivities. Only you can see them.`}
        </Text>
      </Section>
      {editing && <EntrySheet entry={entry} onClose={() => setEditing(false)} />}
    </Stack>
  );
}

function Actions({ entry: { id, phone, email, userId } }: { entry: BookEntry }) {
  const { t } = useLingui();
  const { medium, cramped } = useBreakpoint();
  const toast = useToast();
  const ways = (userId ? 1 : 0) + (phone ? 3 : 0) + (email ? 1 : 0);
  // Four make two even lines on a phone, rather than three and one.
  const share = [FILL, ways === 4 && !medium && !cramped && { flexBasis: '40%' as const }];
  async function open(url: string) {
    if (!(await openLink(url))) toast(t`No app on this device can do that.`);
  }
  const link = (label: string, icon: Glyph, url: string) => (
    <Button
      compact
      variant="secondary"
      style={share}
      icon={icon}
      label={label}
      onPress={() => void open(url)}
    />
  );
  return (
    <Row wrap gap="sm">
      <Button
        compact
        style={{ width: '100%' }}
        icon={CalendarPlus}
        label={t`New appointment`}
        href={`/studio/new-booking?bookEntryId=${id}`}
      />
      {userId && (
        <Button
          compact
          variant="secondary"
          style={share}
          icon={MessageCircle}
          label={t`Message`}
          href={`/messages/new?userId=${userId}`}
        />
      )}
      {phone && link(t`Call`, Phone, `tel:${phone}`)}
      {phone && link(t`SMS`, MessageSquareText, `sms:${phone}`)}
      {phone && link('WhatsApp', MessageCircleMore, `https://wa.me/${phone.replace('+', '')}`)}
      {email &&
        link(t`Email`, Mail, `mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
    </Row>
  );
}

function Figures({ entry }: { entry: BookEntry }) {
  const { t } = useLingui();
  const { format } = useHerTime();
  const { nextVisitAt, lastVisitAt, noShows } = entry;
  const figure = (label: string, value: string, color?: 'danger') => (
    <Stack accessible gap="xxs" style={FILL}>
      <Text variant="small" muted>
        {label}
      </Text>
      <Text strong color={color}>
        {value}
      </Text>
    </Stack>
  );
  return (
    <Card>
      <Row wrap gap="lg" align="flex-start">
        {figure(t`Visits`, format.number(entry.visits))}
        {figure(t`No-shows`, format.number(noShows), noShows > 0 ? 'danger' : undefined)}
        {nextVisitAt
          ? figure(t`Next visit`, format.day(nextVisitAt))
          : lastVisitAt && figure(t`Last visit`, format.day(lastVisitAt, 'dayMonthYear'))}
      </Row>
    </Card>
  );
}
