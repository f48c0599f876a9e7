import type { ComponentType } from 'react';

export interface MediaServices {
  /** The hidden view in which the engine runs. The app's root keeps it mounted. */
  MediaEngineHost: ComponentType;
}
