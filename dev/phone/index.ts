import '@/services/polyfills';

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createQueryClient } from '@/app/query-client';
import { loadSampleData } from '@/dev/sample-data';
import { createPhoneServices } from '@/services/phone-services';

const services = createPhoneServices();
const queryClient = createQueryClient();

void registerDevMenuItems([
  { name: 'Load sample data', callback: () => loadSampleData(services).then(() => queryClient.invalidateQueries()) },
]);

registerRootComponent(() => createElement(App, { services, queryClient }));
