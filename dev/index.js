// The browser preview's entry point: the same App, with stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';

import { keepHiddenScreenLayout } from './browser/keepHiddenScreenLayout';
import { silenceBodyFigureWarnings } from './browser/silenceBodyFigureWarnings';
import { DevRoot } from './DevRoot';

keepHiddenScreenLayout();
silenceBodyFigureWarnings();
registerRootComponent(DevRoot);
