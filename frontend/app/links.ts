import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import mapValues from 'lodash/mapValues';
import type { Routes } from '@/ui/navigation';
import { SCREENS, TABS } from './screens';

/** An address that is unknown, or closed to this visitor, opens the visitor's first screen. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    screens: {
      Tabs: { screens: mapValues(TABS, ({ path }) => path) },
      ...mapValues(SCREENS, ({ path }) => path),
    },
  },
};
