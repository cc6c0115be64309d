import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { createDevServices } from './dev-services';

const services = createDevServices();

registerRootComponent(() => <AppRoot services={services} />);
