import {registerRootComponent} from 'expo';

import {App} from './App';
import {createNativeServices} from './services/native';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

registerRootComponent(NativeApp);
