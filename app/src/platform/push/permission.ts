/** `unsupported` covers Expo Go, a build without EAS or Firebase, and Safari outside the home screen. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';
