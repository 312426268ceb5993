import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useLeaveQuestion } from './use-leave-question';
import { useUnloadWarning } from './use-unload-warning';

/** Asks before a screen with unsaved changes is left, by a button, a swipe or Android's back. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const mayLeave = useLeaveQuestion();

  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
