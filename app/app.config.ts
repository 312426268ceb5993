import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tresse',
  slug: 'tresse',
  scheme: 'tresse',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
};

export default config;
