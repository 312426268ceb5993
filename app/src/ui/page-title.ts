/** Only a browser has a tab to name. */
export const usePageTitle: (title: string) => void = () => undefined;
