import {AppRegistry} from 'react-native';

import {createNativeServices} from 'services/createNativeServices';

import {name as appName} from './app.json';
import {App} from './src/App';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
