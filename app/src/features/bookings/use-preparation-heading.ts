import { useLingui } from '@lingui/react/macro';
import type { Preparation } from '@tresse/contract/bookings/schemas';

type Named = Pick<Preparation, 'serviceName'>;

/** Says which of a visit's lines an instruction is about. With one line, there is no need to. */
export function usePreparationHeading(lines: Named[]): (asked: Named) => string | undefined {
  const { t } = useLingui();
  const all = [...new Set(lines.map(({ serviceName }) => serviceName))].join(' + ');
  return ({ serviceName }) => {
    if (lines.length === 1) return undefined;
    return serviceName === all ? t`For the whole appointment` : serviceName;
  };
}
