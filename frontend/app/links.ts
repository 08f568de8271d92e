import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from '@/ui/navigation';
import { SCREENS, TABS } from './screens';

const pathsOf = (pages: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(pages).map(([name, { path }]) => [name, path]));

/** An address that is unknown, or closed to this visitor, opens the visitor's first screen. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    screens: {
      Tabs: { screens: pathsOf(TABS) },
      ...pathsOf(SCREENS),
    },
  },
};
