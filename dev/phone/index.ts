import '@/services/polyfills';

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createQueryClient } from '@/app/query-client';
import { loadSampleData } from '@/dev/sample-data';
import { createPhoneServices } from '@/services/phone-services';
import { SUBSCRIPTION_STATES } from '@/shared/hosting';

import { createDevCloudServices } from './cloud-services';

const services = { ...createPhoneServices(), ...createDevCloudServices() };
const queryClient = createQueryClient();

void registerDevMenuItems([
  { name: 'Load sample data', callback: () => loadSampleData(services).then(() => queryClient.invalidateQueries()) },
  ...SUBSCRIPTION_STATES.map((state) => ({
    name: `Set the store subscription to ${state}`,
    callback() {
      services.billing.setState(state);
      void queryClient.invalidateQueries();
    },
  })),
]);

registerRootComponent(() => createElement(App, { services, queryClient }));
