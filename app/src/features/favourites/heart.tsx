import { useLingui } from '@lingui/react/macro';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';

import { useOnceSignedIn } from '@/features/auth/use-once-signed-in';
import { api, apiSlice } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useMe } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';
import { IconButton } from '@/ui/icon-button';
import { useToast } from '@/ui/toast';

interface HeartProps {
  stylist: { id: string; displayName: string };
  /** Over a photo. */
  raised?: boolean;
}

/** Keeps a stylist among the favourites. It fills at once, and empties again if the server refuses. */
export function Heart({ stylist: { id, displayName: name }, raised }: HeartProps): ReactNode {
  const { t } = useLingui();
  const role = useMe()?.role;
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { data } = api.listFavouriteIds.useQuery(undefined, {
    skip: role !== 'client',
    // A heart is mounted for each card that scrolls into view.
    refetchOnMountOrArgChange: false,
  });
  const [add] = api.addFavourite.useMutation();
  const [remove] = api.removeFavourite.useMutation();
  const keep = useOnceSignedIn(`heart ${id}`, () => change(true));
  if (role && role !== 'client') return null;
  const kept = role === 'client' && data !== undefined && data.ids.includes(id);

  async function change(wanted: boolean) {
    const guess = dispatch(
      apiSlice.util.updateQueryData('listFavouriteIds', undefined, ({ ids }) => ({
        ids: wanted ? [...ids, id] : ids.filter((other) => other !== id),
      })),
    );
    const { error } = await (wanted ? add : remove)({ id });
    if (!error) return;
    guess.undo();
    toast(describeError(error), 'danger');
  }

  return (
    <IconButton
      icon={HeartIcon}
      variant={raised ? 'raised' : 'plain'}
      label={kept ? t`Remove ${name} from favourites` : t`Add ${name} to favourites`}
      color={kept ? 'accent' : 'ink'}
      filled={kept}
      onPress={kept ? () => void change(false) : keep}
    />
  );
}
