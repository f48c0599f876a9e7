import type { ServerContext } from '@/server/context';
import type { UserRow } from '@/server/db/schema';
import { RefusalError } from '@/server/http/refusal-error';
import { findPhotosOfUser } from '@/server/profiles/photo-repository';
import { findRoomsOfUser } from '@/server/rooms/repository';
import { verifySecret } from '@/server/security/secrets';
import { findVideosOfUser } from '@/server/videos/repository';

import { deleteUser } from './repository';
import { runWithAccountLock } from './service';

/**
 * An upload records its file under the same account lock. So it either commits first, and its file is listed here, or
 * finds the account gone and removes the file itself.
 */
export async function deleteAccount(context: ServerContext, user: UserRow, password: string) {
  if (!(await verifySecret(user.passwordHash, password))) throw new RefusalError({ code: 'invalid_credentials' });
  const deleted = await runWithAccountLock(context, user.id, async (transaction, { passwordHash }) => {
    // A recovery may have replaced the password while it was being verified.
    if (passwordHash !== user.passwordHash) throw new RefusalError({ code: 'invalid_credentials' });
    const rooms = await findRoomsOfUser(transaction, user.id);
    const videos = await findVideosOfUser(transaction, user.id);
    const photos = await findPhotosOfUser(transaction, user.id);
    await deleteUser(transaction, user.id);
    return { rooms, videos, photos };
  });
  await context.mediaStore.remove([
    ...deleted.videos.flatMap((video) => [video.storageKey, video.posterKey]),
    ...deleted.photos.map((photo) => photo.storageKey),
  ]);
  await context.rateLimiter.deleteCounters([user.id, user.email, ...deleted.rooms.map((room) => room.id)]);
}
