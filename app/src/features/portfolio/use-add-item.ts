import type { Skill } from '@tresse/contract/primitives';

import { api, apiSlice } from '@/platform/api/api';
import { useAppDispatch } from '@/platform/store/hooks';

/** Adds a photo, and puts it in the list at once so that it takes its upload's place with no gap. */
export function useAddItem(): (photoId: string, skill: Skill) => Promise<void> {
  const dispatch = useAppDispatch();
  const [add] = api.addPortfolioItem.useMutation();
  return async (photoId, skill) => {
    const item = await add({ photoId, skill }).unwrap();
    dispatch(
      apiSlice.util.updateQueryData('listPortfolio', undefined, ({ items }) => {
        if (!items.some(({ id }) => id === item.id)) items.push(item);
      }),
    );
  };
}
