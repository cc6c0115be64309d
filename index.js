import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
