import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Shiftpay',
  slug: 'shiftpay',
  scheme: 'shiftpay',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.shiftpay' },
  android: { package: 'app.shiftpay' },
  web: { output: 'single', lang: 'he' },
};

export default config;
