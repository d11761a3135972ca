import { Linking } from 'react-native';

import type { Links } from './deviceServices';

export function hasScheme(url: string, scheme: string): boolean {
  return url.toLowerCase().startsWith(`${scheme}:`);
}

/** A development build is also opened by its launcher's own links. */
function isAppLink(url: string): boolean {
  return !url.includes('://expo-development-client');
}

export const links: Links = {
  async getInitialUrl() {
    const url = await Linking.getInitialURL();
    return url && isAppLink(url) ? url : null;
  },
  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isAppLink(url)) onUrl(url);
    });
    return () => subscription.remove();
  },
  async openUrl(url) {
    if (!hasScheme(url, 'https')) throw new Error('openUrl requires a url with scheme=https');
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
