import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native/nativePlatform';

const platform = createNativePlatform(
  process.env.BOLTYARD_API_URL ?? 'http://localhost:8000',
);

AppRegistry.registerComponent(name, () => () => <App platform={platform} />);
