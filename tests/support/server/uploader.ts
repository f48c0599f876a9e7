import type { TestServer } from './index';

/** Creates an account with an empty room. `listNewFiles` returns the media files that appear afterwards. */
export async function createUploader(server: TestServer, usedBytes = 0) {
  const account = await server.createAccount({ usedBytes });
  const { id: roomId } = await server.createRoom(account);
  const existingFiles = await server.listMediaFiles();
  return {
    account,
    roomId,
    upload: (file: Uint8Array) => server.uploadVideo(account, roomId, file),
    getUsedBytes: async () => (await server.call('getQuota', { account })).body.usedBytes,
    listNewFiles: async () => (await server.listMediaFiles()).filter((name) => !existingFiles.includes(name)),
  };
}
