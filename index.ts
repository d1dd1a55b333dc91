import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@/lib/native/native-services';

import { AppRoot } from './app-root';

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
