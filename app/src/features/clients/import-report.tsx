import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ImportReport, RowRemark } from '@tresse/contract/clients/schemas';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { Ruled } from '@/ui/divider';
import { type Glyph, Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

type Kind = 'added' | 'completed' | RowRemark;

const WORDING: Record<Kind, [icon: Glyph, title: MessageDescriptor, detail?: MessageDescriptor]> = {
  added: [Check, msg`People added`],
  completed: [
    Check,
    msg`Entries updated`,
    msg`Already in your book, where a phone, email or note was missing.`,
  ],
  already_in_book: [Minus, msg`Skipped: already in your book`],
  repeated_in_file: [
    Minus,
    msg`Repeated in the file`,
    msg`Each has one entry, with the notes of all their rows.`,
  ],
  no_name: [Minus, msg`Skipped: no name`],
  phone_unreadable: [
    TriangleAlert,
    msg`Phone number not recognised`,
    msg`It is kept in the person’s notes. A foreign number needs its + and country code.`,
  ],
  phone_rounded: [
    TriangleAlert,
    msg`Phone rounded by the spreadsheet`,
    msg`Its last digits are lost in this file. Type the number in the client’s entry, or export the original again with that column as text.`,
  ],
  email_unreadable: [
    TriangleAlert,
    msg`Email address not recognised`,
    msg`It is kept in the person’s notes.`,
  ],
  notes_cut: [
    TriangleAlert,
    msg`Notes shortened`,
    msg`What went past 2,000 characters was left out.`,
  ],
};

export function Report({
  filename,
  report,
}: {
  filename: string;
  report: ImportReport;
}): ReactNode {
  const { t } = useLingui();
  const { count } = report.added;
  const groups = [
    { reason: 'added' as const, ...report.added },
    { reason: 'completed' as const, ...report.completed },
    ...report.remarks,
  ].filter((group) => group.count > 0);
  return (
    <>
      <Stack role="status">
        <Notice
          tone={count > 0 ? 'positive' : 'neutral'}
          title={
            count > 0
              ? plural(count, {
                  one: '# person added to your book',
                  other: '# people added to your book',
                })
              : t`Nobody new in this file`
          }
          message={filename}
        />
      </Stack>
      <Ruled>
        {groups.map((group) => (
          <Group key={group.reason} {...group} isCards={/\.vcf$/i.test(filename)} />
        ))}
      </Ruled>
    </>
  );
}

function Group({
  reason,
  count,
  rows,
  isCards,
}: ImportReport['added'] & { reason: Kind; isCards: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const [icon, title, detail] = WORDING[reason];
  const needsHer = icon === TriangleAlert || reason === 'no_name';
  const [open, setOpen] = useState(needsHer && count <= 5);
  const more = format.number(count - rows.length);
  return (
    <Stack>
      <ListRow
        strong
        aria-expanded={open}
        icon={icon}
        iconProps={{ color: icon === Check ? 'positive' : needsHer ? 'caution' : 'inkMuted' }}
        title={`${t(title)} (${format.number(count)})`}
        subtitle={detail && t(detail)}
        trailing={<Icon icon={open ? ChevronUp : ChevronDown} color="inkMuted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Stack gap="sm" padding="md">
          {rows.map(({ row, name, value }, index) => (
            <Row key={index} wrap justify="space-between" style={{ columnGap: space.md }}>
              <Text variant="small">{joined(name, value) || '—'}</Text>
              <Text variant="small" muted>
                {isCards ? t`Contact ${row}` : t`Row ${row}`}
              </Text>
            </Row>
          ))}
          {count > rows.length && <Text variant="small" muted>{t`and ${more} more`}</Text>}
        </Stack>
      )}
    </Stack>
  );
}
