import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { onFocusChange } from './device-events';

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** False while the app is in the background, or its browser tab hidden. */
export const useInForeground = (): boolean => useSyncExternalStore(onFocusChange, isInForeground);
