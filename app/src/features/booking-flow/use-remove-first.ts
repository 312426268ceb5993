import { useAppDispatch } from '@/platform/store/hooks';

import { editDraft, typedNote } from './draft';
import { withEarlierNames } from './named-extras';
import type { Chosen } from './use-choices';

/**
 * Takes the first service out of a visit of several, as when a mother books again for her child
 * alone. The second takes its place, with its first name. Undefined while there is only one.
 */
export function useRemoveFirst({ stylist, chosen, set }: Chosen): (() => void) | undefined {
  const dispatch = useAppDispatch();
  const { serviceId, extraIds } = chosen.visit;
  const [second] = chosen.quoted.extras;
  if (!second) return undefined;

  return () => {
    dispatch(
      editDraft(stylist.id, (draft) => {
        const [named, ...extras] = withEarlierNames(extraIds, draft.extras);
        return {
          serviceId: second.serviceId,
          forName: named?.forName ?? '',
          extras,
          note: draft.serviceId === serviceId ? draft.note : typedNote(draft),
        };
      }),
    );
    set({
      serviceId: second.serviceId,
      variantId: second.id === second.serviceId ? undefined : second.id,
      addOnIds: undefined,
      extraIds: extraIds.slice(1).join() || undefined,
      step: 'time',
    });
  };
}
