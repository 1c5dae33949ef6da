import { usePlatform, useServices } from '../hooks';

/** The paths of the links in emails. */
const LINKED_SCREENS = {
  Tabs: { screens: { Interests: 'interests', Chats: 'chats', Profile: 'profile' } },
  WaliHome: 'wali',
};

/** Returns the container's `linking` option. A link to a screen outside `screens` is ignored. */
export function useLinking(screens) {
  const { takeInitialUrl } = useServices();
  const { linkPrefixes } = usePlatform().config;
  const linkedScreens = Object.entries(LINKED_SCREENS).filter(([name]) => name in screens);
  return {
    enabled: linkPrefixes.length > 0 && linkedScreens.length > 0,
    prefixes: linkPrefixes,
    getInitialURL: takeInitialUrl,
    config: {
      initialRouteName: Object.keys(screens)[0],
      screens: Object.fromEntries(linkedScreens),
    },
  };
}
