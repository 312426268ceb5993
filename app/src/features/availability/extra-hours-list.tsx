import { useLingui } from '@lingui/react/macro';
import type { Clash, ExtraHours } from '@tresse/contract/availability/schemas';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { timeSpan } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';

import { ExtraHoursSheet } from './extra-hours-sheet';

interface Props {
  items: ExtraHours[];
  /** Called with the bookings that withdrawn hours leave outside. */
  onClashes: (clashes: Clash[]) => void;
}

export function ExtraHoursList({ items, onClashes }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [isAdding, setAdding] = useState(false);
  const [remove, { error }] = api.removeExtraHours.useMutation();

  async function withdraw(id: string) {
    const { data } = await remove({ id });
    if (data) onClashes(data.clashes);
  }

  return (
    <Section title={t`Extra hours`} hint={t`Open early, late or on a day off, for one date only.`}>
      {items.length > 0 && (
        <Ruled>
          {items.map(({ id, date, start, end }) => {
            const when = `${format.date(date)}, ${timeSpan(start, end)}`;
            return (
              <ListRow
                key={id}
                title={when}
                trailing={
                  <IconButton
                    icon={X}
                    color="inkMuted"
                    label={t`Remove hours: ${when}`}
                    onPress={() => void withdraw(id)}
                  />
                }
              />
            );
          })}
        </Ruled>
      )}
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
      <Button
        variant="soft"
        icon={Plus}
        label={t`Add extra hours`}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setAdding(true)}
      />
      {isAdding && <ExtraHoursSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
