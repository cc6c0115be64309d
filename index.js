import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { defineBackgroundTask } from '@/services/background-task';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

defineBackgroundTask(services);
registerRootComponent(() => <AppRoot services={services} />);
