import { useLingui } from '@lingui/react/macro';
import { AccountChanges, DisplayName, type Me } from '@tresse/contract/accounts/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { type Form, useForm } from '@/platform/forms/use-form';
import { Field } from '@/ui/field';

export type MemberRole = 'client' | 'provider';

const Profile = v.object({
  displayName: DisplayName,
  addressText: v.unwrap(AccountChanges.entries.addressText),
  photo: v.nullable(v.custom<Photo>(() => true)),
});
type ProfileForm = Form<v.InferInput<typeof Profile>>;

interface Options {
  /** Chosen at set-up. */
  role?: MemberRole;
  onSaved?: () => void;
}

export function useProfileForm(me: Me, { role, onSaved }: Options): ProfileForm {
  const [updateMe] = api.updateMe.useMutation();
  return useForm({
    schema: Profile,
    defaultValues: {
      displayName: me.displayName ?? '',
      addressText: me.addressText ?? '',
      photo: me.photo,
    },
    guard: me.role !== null,
    async onSubmit({ displayName, addressText, photo }) {
      await updateMe({
        role,
        displayName,
        ...((role ?? me.role) === 'client' && { addressText: addressText || null }),
        ...(photo?.id !== me.photo?.id && { photoId: photo?.id ?? null }),
      }).unwrap();
      onSaved?.();
    },
  });
}

interface FieldsProps {
  form: ProfileForm;
  role: MemberRole;
  nameOnly?: boolean;
}

export function ProfileFields({ form, role, nameOnly }: FieldsProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Field
        label={t`Your name`}
        hint={
          role === 'client'
            ? t`Stylists see it, and it signs your reviews. A first name is enough.`
            : t`Your own name or your salon’s, as clients will see it.`
        }
        keypad="name"
        autoComplete="name"
        onSubmitEditing={nameOnly ? form.submit : undefined}
        {...form.field('displayName')}
      />
      {!nameOnly && role === 'client' && (
        <Field
          label={t`Your town (optional)`}
          hint={t`To show you the nearest stylists first.`}
          {...form.field('addressText')}
        />
      )}
    </>
  );
}
