/** `unsupported` covers Expo Go, a build with no EAS project, and Safari outside the home screen. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';
