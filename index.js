import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { nativeServices } from '@/services/native';

import { name as appName } from './app.json';

function Root() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
