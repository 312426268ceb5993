import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Portrait } from '@/ui/portrait';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { ContactButtons } from './contact-buttons';
import { EntryMenu } from './entry-menu';
import { EntrySheet } from './entry-sheet';
import { Namesakes } from './namesakes';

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
      <Namesakes entry={entry} />
      <Stack gap="sm">
        <Button
          compact
          icon={CalendarPlus}
          label={t`New appointment`}
          href={`/studio/new-booking?bookEntryId=${entry.id}`}
        />
        <ContactButtons entry={entry} />
      </Stack>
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

function Figures({ entry }: { entry: BookEntry }) {
  const { t } = useLingui();
  const { format } = useHerTime();
  const { nextVisitAt, lastVisitAt, noShows } = entry;
  const figure = (label: string, value: string, color?: 'danger') => (
    <Stack accessible gap="xxs" style={{ flexGrow: 1 }}>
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
