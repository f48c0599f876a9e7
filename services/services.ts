import type { BriefServices } from './brief/types';
import type { CaptureServices } from './capture/types';
import type { CipherServices } from './cipher/types';
import type { CloudServices } from './cloud/types';
import type { CoreServices } from './core/types';
import type { LanguageServices } from './language/types';
import type { MediaServices } from './media/types';
import type { PrintingServices } from './printing/types';
import type { SharingServices } from './sharing/types';
import type { VoiceServices } from './voice/types';

/** Everything that the app needs from the device and the network. An entry point creates it. */
export type Services = CoreServices &
  BriefServices &
  VoiceServices &
  MediaServices &
  SharingServices &
  CaptureServices &
  LanguageServices &
  CloudServices &
  PrintingServices &
  CipherServices;
