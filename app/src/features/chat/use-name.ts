import { useLingui } from '@lingui/react/macro';
import type { Person } from '@tresse/contract/accounts/schemas';

export function useName({ displayName }: Person): string {
  const { t } = useLingui();
  return displayName ?? t`Deleted account`;
}
