import { startApp } from './start';
import { platformServices } from './platform/services';

startApp(platformServices);
