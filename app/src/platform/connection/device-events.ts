import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left to itself, NetInfo tests the internet by calling Google. Only our server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => {
    listener(isConnected !== false);
  });

export function onFocusChange(listener: (focused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    listener(state === 'active');
  });
  return () => {
    subscription.remove();
  };
}
