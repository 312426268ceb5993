import type { Extra } from '@tresse/contract/services/extras';

import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';

import { type Draft, detailsFor, editDraft, selectDraft } from './draft';
import { withEarlierNames } from './named-extras';
import type { Chosen, Params } from './use-choices';

export interface VisitServices {
  /** Whom the first service is for. Empty for herself, or while she has not said. */
  forName: string;
  extras: (Extra & { forName: string })[];
  addExtra: (id: string) => void;
  removeExtra: (index: number) => void;
  /** The second service takes its place. Undefined while there is only one. */
  removeFirst: (() => void) | undefined;
}

/** A visit's services are in the address and their first names in the draft. This keeps them in step. */
export function useVisitServices({ stylist, chosen, set }: Chosen): VisitServices {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, stylist.id));
  const { forName, note } = detailsFor(draft, chosen.visit.serviceId);
  const named = withEarlierNames(chosen.visit.extraIds, draft.extras);
  const extras = chosen.quoted.extras.map((extra, at) => ({
    ...extra,
    forName: named[at]?.forName ?? '',
  }));

  function change(details: Partial<Draft> & Pick<Draft, 'extras'>, params?: Params) {
    dispatch(editDraft(stylist.id, () => details));
    const extraIds = details.extras.map(({ id }) => id).join() || undefined;
    set({ ...params, extraIds, step: 'time' });
  }
  /** The note is for the whole visit, and may warn of the child's scalp, so it stays. */
  function promote({ id, serviceId, forName }: Extra & { forName: string }) {
    change(
      { serviceId, forName, note, extras: named.slice(1) },
      { serviceId, variantId: id === serviceId ? undefined : id, addOnIds: undefined },
    );
  }

  const [second] = extras;
  return {
    forName,
    extras,
    addExtra: (id) =>
      change({ extras: withEarlierNames([...chosen.visit.extraIds, id], draft.extras) }),
    removeExtra: (index) => change({ extras: named.filter((_, at) => at !== index) }),
    removeFirst: second && (() => promote(second)),
  };
}
