import { Linking, Platform } from 'react-native';

/** Opens a web, `mailto:`, `tel:` or `webcal:` address. False if no app on the device takes it. */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

/** By address, because a point from the gazetteer is only the middle of a town. */
export function openDirections(address: string): Promise<boolean> {
  const to = encodeURIComponent(address);
  return openLink(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${to}`,
      android: `geo:0,0?q=${to}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${to}`,
    }),
  );
}
