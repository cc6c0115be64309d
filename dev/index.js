import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { defineBackgroundTask } from '@/services/background-task';
import { createDevServices } from './dev-services';

const services = createDevServices();

defineBackgroundTask(services);
registerRootComponent(() => <AppRoot services={services} />);
