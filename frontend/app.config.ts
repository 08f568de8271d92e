import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Shared Recipe Shopping',
  slug: 'shared-recipe-shopping',
  version: '1.0.0',
  scheme: 'sharedrecipeshopping',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
