import { foldText } from '../places/keys';

export const wordsOfName = (name: string): string[] => foldText(name).match(/[\p{L}\d]+/gu) ?? [];

/** A name is never stored without the key that orders and finds it. */
export const named = (name: string): { name: string; nameKey: string } => ({
  name,
  nameKey: wordsOfName(name).join(' ') || name,
});
