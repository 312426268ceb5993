import { router, useNavigation, useRoute } from 'expo-router';

/** Puts a screen in place of all the steps, so that Back from it does not book a second time. */
export function useLeaveFlow(): (href: string) => void {
  const navigation = useNavigation();
  const { name } = useRoute();
  return (href) => {
    const routes = navigation.getState()?.routes ?? [];
    const steps = routes.length - 1 - routes.findLastIndex((route) => route.name !== name);
    if (steps > 1) router.dismiss(steps - 1);
    router.replace(href);
  };
}
