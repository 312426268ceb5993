import { useLeaveGuard } from './use-leave-guard';

/** @deprecated Use `form.guarded(close)`. */
export const useGuardedClose = (unsaved: boolean, close: () => void): (() => void) =>
  useLeaveGuard(unsaved)(close);
