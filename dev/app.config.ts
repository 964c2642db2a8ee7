import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Pinhelm',
  slug: 'pinhelm-dev',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
