const blobsByUri = new Map<string, Blob>();

/** Returns an object URL for `blob`, which `getBlob` resolves without copying its bytes. */
export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function revokeBlobUri(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export async function getBlob(uri: string): Promise<Blob> {
  return blobsByUri.get(uri) ?? (await fetch(uri)).blob();
}

/** Saves the file at `uri` through the browser's downloads, which stand in for the share sheet. */
export function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
