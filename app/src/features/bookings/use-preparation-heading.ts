import { useLingui } from '@lingui/react/macro';
import { isAboutAll, type Named } from '@tresse/contract/bookings/preparations';

/** Says which of a visit's lines an instruction is about. With one line, there is no need to. */
export function usePreparationHeading(lines: Named[]): (asked: Named) => string | undefined {
  const { t } = useLingui();
  return (asked) => {
    if (lines.length === 1) return undefined;
    return isAboutAll(asked, lines) ? t`For the whole appointment` : asked.serviceName;
  };
}
