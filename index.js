import { AppRegistry } from 'react-native';

import { name as componentName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { createAppStore } from './src/store/createAppStore';

const services = createDeviceServices();
const store = createAppStore(services);

// Started at module level: a notification action runs this file without rendering a component.
void store.getState().start();

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(componentName, () => Root);
