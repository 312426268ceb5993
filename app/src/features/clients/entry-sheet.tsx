import { useLingui } from '@lingui/react/macro';
import { type BookEntry, EntryDraft, MAX_NOTES_LENGTH } from '@tresse/contract/clients/schemas';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { newId } from '@/platform/ids';
import { Field } from '@/ui/field';

import { SameNumber } from './same-number';

interface EntrySheetProps {
  /** Without one, the sheet adds someone. */
  entry?: BookEntry;
  /** What she had searched for: the start of the new name or number. */
  typed?: string;
  onSaved?: (entry: BookEntry) => void;
  onClose: () => void;
}

export function EntrySheet({ entry, typed = '', onSaved, onClose }: EntrySheetProps): ReactNode {
  const { t } = useLingui();
  const [chosenId] = useState(newId);
  const [add] = api.addClient.useMutation();
  const [update] = api.updateClient.useMutation();
  const isNumber = /^[\d\s+.]+$/.test(typed);
  const form = useForm({
    schema: EntryDraft,
    defaultValues: {
      name: entry?.name ?? (isNumber ? '' : typed),
      phone: entry?.phoneText ?? (isNumber ? typed : ''),
      email: entry?.email ?? '',
      notes: entry?.notes ?? '',
    },
    async onSubmit(draft) {
      const saving = entry ? update({ ...draft, id: entry.id }) : add({ ...draft, chosenId });
      finish(await saving.unwrap());
    },
  });
  function finish(saved: BookEntry) {
    onClose();
    onSaved?.(saved);
  }
  function choose(known: BookEntry) {
    const leave = () => finish(known);
    // The name and the number were only her way of finding the entry.
    const hasMore = form.field('email').value !== '' || form.field('notes').value !== '';
    (hasMore ? form.guarded(leave) : leave)();
  }

  return (
    <FormSheet
      title={entry ? t`Edit details` : t`New client`}
      action={entry ? t`Save` : t`Add to my book`}
      form={form}
      onClose={onClose}
    >
      <Field keypad="name" autoComplete="off" label={t`Name`} {...form.field('name')} />
      <Field
        keypad="phone"
        autoComplete="off"
        label={t`Phone (optional)`}
        {...form.field('phone')}
      />
      {!entry && !form.isSubmitting && (
        <SameNumber phone={form.field('phone').value} ownId={chosenId} onChoose={choose} />
      )}
      <Field
        keypad="email"
        autoComplete="off"
        label={t`Email (optional)`}
        {...form.field('email')}
      />
      <Field
        multiline
        label={t`Private notes (optional)`}
        hint={t`Hair type, colours, sensitivities. Only you can see them.`}
        limit={MAX_NOTES_LENGTH}
        {...form.field('notes')}
      />
    </FormSheet>
  );
}
