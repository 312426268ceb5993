import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { FieldProblem } from '@tresse/contract/field-problems';

/** What to say beside a field. `formatLimit` words a bound that is not a plain number. */
export function describeProblem(
  { code, limit = 0 }: FieldProblem,
  formatLimit = (value: number) => i18n.number(value),
): string {
  const bound = formatLimit(limit);
  switch (code) {
    case 'required':
      return t`This is required.`;
    case 'invalid':
      return t`This doesn’t look right.`;
    case 'too_short':
      return plural(limit, { one: 'This is required.', other: 'Use at least # characters.' });
    case 'too_long':
      return t`Use ${bound} characters at most.`;
    case 'too_few':
      return plural(limit, { one: 'Choose at least one.', other: 'Choose at least #.' });
    case 'too_many':
      return t`No more than ${bound}.`;
    case 'too_small':
      return t`The minimum is ${bound}.`;
    case 'too_large':
      return t`The maximum is ${bound}.`;
    case 'not_email':
      return t`Enter an email address, such as awa@example.com.`;
    case 'not_phone':
      return t`Enter just a phone number, such as 06 12 34 56 78.`;
    case 'not_price':
      return t`Enter a price, such as 45 or 45.50.`;
    case 'not_quarter_hour':
      return t`Use steps of 15 minutes.`;
    case 'ends_before_start':
      return t`The end must come after the start.`;
    case 'duplicate':
      return t`This is already in use.`;
    case 'unknown_place':
      return t`We couldn’t find this place. Add its postcode.`;
  }
}
