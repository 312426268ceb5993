import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useSettled } from '@/platform/use-settled';
import { Notice } from '@/ui/notice';

/** Fewer digits would match parts of many numbers. */
const WHOLE_NUMBER = /^\+?\d{9,15}$/;

interface SameNumberProps {
  phone: string;
  /** The entry being added, which a try whose answer was lost may have put in the book. */
  ownId: string;
  onChoose: (entry: BookEntry) => void;
}

/** Only advice, since a daughter often has her mother's number. */
export function SameNumber({ phone, ownId, onChoose }: SameNumberProps): ReactNode {
  const { t } = useLingui();
  const q = useSettled(phone.replace(/[^+\d]/g, ''));
  const skip = !WHOLE_NUMBER.test(q);
  const [known] = itemsOf(api.listClients.useInfiniteQuery({ q, limit: 1 }, { skip }).currentData);
  if (skip || !known || known.id === ownId) return null;
  const { name } = known;
  return (
    <Notice
      tone="caution"
      message={t`${name} is in your book with this number.`}
      action={{ label: t`It’s the same person`, onPress: () => onChoose(known) }}
    />
  );
}
