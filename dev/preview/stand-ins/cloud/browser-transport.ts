import { getBlob } from '@/dev/preview/stand-ins/core/browser-blobs';
import { sendJson } from '@/services/cloud/send-json';
import type { HttpResponse, HttpTransport, MultipartRequest } from '@/services/cloud/types';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
async function sendMultipart({ url, headers, signal, fields, fileField, file, onProgress }: MultipartRequest) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(fileField, new Blob([await getBlob(file.uri)], { type: file.mimeType }));
  signal.throwIfAborted();

  return new Promise<HttpResponse>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) => reject(new Error(`The upload to ${url} ended with ${type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const browserTransport: HttpTransport = { sendJson, sendMultipart };
