import { useLingui } from '@lingui/react/macro';
import { type Skill, SKILLS } from '@tresse/contract/primitives';

import type { Option } from '@/ui/option';

export function useSkillNames(): Record<Skill, string> {
  const { t } = useLingui();
  return {
    braids: t`Braids`,
    locs: t`Locs`,
    twists: t`Twists`,
    natural_treatment: t`Natural care`,
    cut: t`Cut`,
    colour: t`Colour`,
    other: t`Other`,
  };
}

export function useSkillOptions(): Option<Skill>[] {
  const names = useSkillNames();
  return SKILLS.map((skill) => ({ value: skill, label: names[skill] }));
}
