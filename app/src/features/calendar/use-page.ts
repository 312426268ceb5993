import { LocalDate, WallTime } from '@tresse/contract/primitives';
import { useRoute } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';

const Page = v.object({
  date: v.fallback(v.optional(LocalDate), undefined),
  /** To bring into view. */
  time: v.fallback(v.optional(WallTime), undefined),
  view: v.fallback(v.optional(v.picklist(['day', 'week'])), undefined),
});
type Page = v.InferOutput<typeof Page>;

/**
 * The open page of her diary. Each link followed here sets it, but turning it leaves the address
 * alone: a new address redraws every navigator, which takes longer than the week itself.
 */
export function usePage(): [Page, (change: Page) => void] {
  const { params } = useRoute();
  const [turned, setTurned] = useState<{ page: Page; after: typeof params }>();
  const linked = v.parse(Page, params ?? {});
  const page =
    turned && turned.after === params
      ? turned.page
      : { ...linked, view: linked.view ?? turned?.page.view };
  return [
    page,
    (change) => setTurned({ page: { ...page, time: undefined, ...change }, after: params }),
  ];
}
