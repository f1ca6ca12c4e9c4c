import { registerRootComponent } from 'expo';
import { App } from './src/routes/App.js';
import { createStore } from './src/store/createStore.js';
// With no ending, so that the web build finds device.web.js.
import { deviceServices } from './src/services/device';

const store = createStore(deviceServices);

registerRootComponent(function Root() {
  return <App store={store} />;
});
