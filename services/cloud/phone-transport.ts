import { File, UploadType } from 'expo-file-system';

import { sendJson } from './send-json';
import type { HttpTransport } from './types';

export const phoneTransport: HttpTransport = {
  sendJson,
  sendMultipart: ({ url, headers, signal, fields, fileField, file, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // iOS's default background session waits for a connection, which would queue an upload made offline.
      sessionType: 'foreground',
      fieldName: fileField,
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
