import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native/nativePlatform';
import { PlaceholderAdSlot } from './PlaceholderAdSlot';
import { createFakeBilling } from '../test/fakeBilling';

const nativePlatform = createNativePlatform(
  process.env.BOLTYARD_API_URL ?? 'http://localhost:8000',
  PlaceholderAdSlot,
);
const platform = {
  ...nativePlatform,
  billing: createFakeBilling(nativePlatform.storage),
};

AppRegistry.registerComponent(name, () => () => <App platform={platform} />);
