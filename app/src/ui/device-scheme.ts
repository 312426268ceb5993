import { useColorScheme } from 'react-native';

export const useDeviceIsDark = (): boolean => useColorScheme() === 'dark';
