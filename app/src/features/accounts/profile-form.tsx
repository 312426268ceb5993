import { useLingui } from '@lingui/react/macro';
import { AccountChanges, DisplayName, type Me } from '@tresse/contract/accounts/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { AvatarField } from '@/features/photos/avatar-field';
import { PlaceField } from '@/features/places/place-field';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { type Form, useForm } from '@/platform/forms/use-form';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';

export type MemberRole = 'client' | 'provider';

const Profile = v.object({
  displayName: DisplayName,
  addressText: v.unwrap(AccountChanges.entries.addressText),
  photo: v.nullable(v.custom<Photo>(() => true)),
});

interface ProfileForm extends Form<v.InferInput<typeof Profile>> {
  uploading: boolean;
  setUploading: (uploading: boolean) => void;
}

interface Options {
  /** Chosen at set-up. */
  role?: MemberRole;
  onSaved?: () => void;
}

export function useProfileForm(me: Me, { role, onSaved }: Options): ProfileForm {
  const [updateMe] = api.updateMe.useMutation();
  const [uploading, setUploading] = useState(false);
  const form = useForm({
    schema: Profile,
    defaultValues: {
      displayName: me.displayName ?? '',
      addressText: me.addressText ?? '',
      photo: me.photo,
    },
    guard: role === undefined,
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
  return { ...form, uploading, setUploading };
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
      {!nameOnly && (
        <AvatarField
          name={form.values.displayName}
          photo={form.values.photo}
          onChange={(photo) => form.set('photo', photo)}
          onBusyChange={form.setUploading}
        />
      )}
      <Field
        label={t`Your name`}
        hint={
          role === 'client'
            ? t`Stylists see it, and it appears on your reviews. A first name is enough.`
            : t`Your own name or your salon’s, as clients will see it.`
        }
        keypad="name"
        autoComplete="name"
        autoFocus={nameOnly}
        onSubmitEditing={nameOnly ? form.submit : undefined}
        {...form.field('displayName')}
      />
      {!nameOnly && role === 'client' && (
        <PlaceField
          label={t`Your town (optional)`}
          hint={t`To show you the nearest stylists first.`}
          {...form.field('addressText')}
        />
      )}
    </>
  );
}

export function SaveProfile({ form, label }: { form: ProfileForm; label: string }): ReactNode {
  const { t } = useLingui();
  const offline = !useOnline() && t`You can save once you’re back online.`;
  return (
    <>
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button
        label={label}
        busy={form.isSubmitting}
        disabled={offline || (form.uploading && t`Your photo is still uploading.`)}
        onPress={form.submit}
      />
    </>
  );
}
