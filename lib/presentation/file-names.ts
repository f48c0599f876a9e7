import { toSafeBaseName } from '@/lib/file-name/safe-file-name';

/** Returns a name such as Ana_Reyes_Headshot.jpg. */
export const createFileName = (personName: string, label: string, extension: string) =>
  toSafeBaseName(`${personName} ${label}`.trim().replace(/[\s,;:]+/g, '_')) + extension;
