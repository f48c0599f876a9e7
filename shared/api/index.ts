import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { dnaEndpoints } from './dna';
import { noteEndpoints } from './notes';
import { profileEndpoints } from './profile';
import { roomEndpoints } from './rooms';
import { videoEndpoints } from './videos';

export const ENDPOINTS = {
  ...authEndpoints,
  ...accountEndpoints,
  ...roomEndpoints,
  ...videoEndpoints,
  ...noteEndpoints,
  ...profileEndpoints,
  ...dnaEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
