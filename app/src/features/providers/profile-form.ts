import { DisplayName, type Me } from '@tresse/contract/accounts/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import type { Point } from '@tresse/contract/places/distance';
import { type OwnProvider, ProfileDraft } from '@tresse/contract/providers/schemas';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { type Form, useForm } from '@/platform/forms/use-form';

const Profile = v.object({
  ...ProfileDraft.entries,
  displayName: DisplayName,
  photo: v.nullable(v.custom<Photo>(() => true)),
});

export type ProfileForm = Form<v.InferInput<typeof Profile>>;

/** Her name and photo belong to her account and the rest to her profile, but she sees one form. */
export function useProfileForm(
  me: Me,
  saved: OwnProvider | undefined,
  onSaved: () => void,
): ProfileForm {
  const [updateMe] = api.updateMe.useMutation();
  const [saveProvider] = api.saveProvider.useMutation();
  return useForm({
    schema: Profile,
    defaultValues: {
      displayName: me.displayName ?? '',
      photo: me.photo,
      bio: saved?.bio ?? '',
      skills: saved?.skills ?? [],
      mode: saved?.mode ?? 'salon',
      addressText: saved?.addressText ?? '',
      addressIsPublic: saved?.addressIsPublic ?? false,
      travelRadiusKm: saved?.travelRadiusKm ?? 10,
      lat: saved?.lat ?? null,
      lng: saved?.lng ?? null,
      currency: undefined,
    },
    async onSubmit({ displayName, photo, ...profile }) {
      const isNewPhoto = photo?.id !== me.photo?.id;
      if (isNewPhoto || displayName !== me.displayName) {
        await updateMe({ displayName, ...(isNewPhoto && { photoId: photo?.id ?? null }) }).unwrap();
      }
      await saveProvider(profile).unwrap();
      onSaved();
    },
  });
}

/** Null while the pin is left in the middle of her town. */
export function pinOf({ values: { lat, lng } }: ProfileForm): Point | null {
  return lat == null || lng == null ? null : { lat, lng };
}

export function setPin(form: ProfileForm, pin: Point | null): void {
  form.set('lat', pin?.lat ?? null);
  form.set('lng', pin?.lng ?? null);
}
