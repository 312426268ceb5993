import type { FlagName } from '@tresse/contract/system/flags';

import { readFlags, setFlag } from '../../platform/flags';
import { inTransaction, type Call } from '../../platform/scope';
import { record } from './log';

export function switchFlag(
  call: Call,
  { name, enabled }: { name: FlagName; enabled: boolean },
): Promise<void> {
  return inTransaction(call, async (call) => {
    if ((await readFlags(call))[name] === enabled) return;
    await setFlag(call, name, enabled);
    await record(call, { action: enabled ? 'switch_on' : 'switch_off', flag: name });
  });
}
