import { registerRootComponent } from 'expo';

import { PHONE_WINDOW_NAME } from './src/device-state';
import { createPhone } from './src/phone/phone';
import { Workbench } from './src/workbench/workbench';

// The workbench loads this same page in a named frame, so that the app's window is the size of a phone.
registerRootComponent(window.name.startsWith(PHONE_WINDOW_NAME) ? createPhone() : Workbench);
