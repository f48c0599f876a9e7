import type { ComponentType } from 'react';

import type { Database } from '@/db/database';

import type { FileStore } from './file-store';

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  mimeType: string | null;
}

/** Each picker resolves to an empty list when the user cancels, and rejects with PermissionDeniedError. */
export interface Pickers {
  pickDocuments(options: { mimeTypes: string[]; allowsMultiple?: boolean }): Promise<PickedFile[]>;
  /** Returns the files in the order of selection. */
  pickFromGallery(options: { mediaType: 'images' | 'videos'; maxCount: number }): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
  /** Deletes the copy that a picker made in the cache. It never touches the user's original. */
  discard(file: Pick<PickedFile, 'uri'>): void;
}

export interface Jpeg {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoConverter {
  /** Writes `photo` to the cache as an upright JPEG without metadata. Rejects with a UserError past PHOTO_LIMITS. */
  convertToJpeg(photo: PickedFile, options: { maxSide: number; quality: number }): Promise<Jpeg>;
}

export interface SystemActions {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Mirrors the native views or stops doing so. A change restarts the phone app, so settings are saved first. */
  setLayoutDirection(direction: 'ltr' | 'rtl' | 'system'): Promise<void>;
  /** Applies `theme` to what the system draws for the app: pickers, share sheets and Android's navigation bar. */
  setTheme(theme: 'light' | 'dark' | 'system'): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** `value` as text, for a platform whose picker opens from a button. */
  formattedValue: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
}

export interface CoreServices {
  database: Database;
  files: FileStore;
  pickers: Pickers;
  photos: PhotoConverter;
  system: SystemActions;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
