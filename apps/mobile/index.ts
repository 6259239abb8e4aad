import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createNativeAdapters } from '@/native';

const adapters = createNativeAdapters(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { adapters }));
