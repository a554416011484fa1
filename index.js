import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices();

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
