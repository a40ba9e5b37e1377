import { createRoot } from 'react-dom/client';
import { BackHandler } from 'react-native';

import { App } from '../../src/App';
import { previewPlatform } from './previewPlatform';

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

createRoot(document.getElementById('root')!).render(
  <App platform={previewPlatform} />,
);
