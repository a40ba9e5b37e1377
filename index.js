import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { BannerAdSlot } from './src/components/ads/BannerAdSlot';
import { createNativePlatform } from './src/platform/native/nativePlatform';

// Babel inlines this variable when the bundle is built.
const apiUrl = process.env.BOLTYARD_API_URL;
if (!apiUrl) {
  throw new Error('BOLTYARD_API_URL was not set when this bundle was built');
}

const platform = createNativePlatform(apiUrl, BannerAdSlot);

AppRegistry.registerComponent(name, () => () => <App platform={platform} />);
