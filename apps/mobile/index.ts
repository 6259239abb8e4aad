import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { defineLocationTask } from '@/features/location/location-task';
import { createNativeAdapters } from '@/native';

const adapters = createNativeAdapters(process.env.EXPO_PUBLIC_API_URL);

// A headless start mounts no component, so the task is defined here.
defineLocationTask(adapters);

registerRootComponent(() => createElement(App, { adapters }));
