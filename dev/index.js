// The browser preview's entry point: the same App, with stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';

import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);
