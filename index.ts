import '@/services/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createPhoneServices } from '@/services/phone-services';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
