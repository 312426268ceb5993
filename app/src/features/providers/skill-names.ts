import { useLingui } from '@lingui/react/macro';
import type { Skill } from '@tresse/contract/primitives';

export function useSkillName(): (skill: Skill) => string {
  const { t } = useLingui();
  const names: Record<Skill, string> = {
    braids: t`Braids`,
    locs: t`Locs`,
    twists: t`Twists`,
    natural_treatment: t`Natural care`,
    cut: t`Cut`,
    colour: t`Colour`,
    other: t`Other`,
  };
  return (skill) => names[skill];
}
