import { useLeaveQuestion } from './use-leave-question';

/** For a form in a Sheet: asks before closing it with unsaved changes. */
export function useGuardedClose(unsaved: boolean, close: () => void): () => Promise<void> {
  const mayLeave = useLeaveQuestion();
  return async () => {
    if (!unsaved || (await mayLeave())) close();
  };
}
