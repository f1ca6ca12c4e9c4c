import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createStore } from './src/store/createStore.js';
import { deviceServices } from './src/services/device.js';

const store = createStore(deviceServices);

registerRootComponent(function Root() {
  return <App store={store} />;
});
