import { randomUUID } from 'node:crypto';
import { copyFile, open } from 'node:fs/promises';
import path from 'node:path';

import { getOnlyRow, type Database } from '@/server/db/database';
import { rooms, roomVideos, users } from '@/server/db/schema';
import { generateToken, hashSecret } from '@/server/security/secrets';
import { ROOM_LIMITS, ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import { DAY_MS } from '@/shared/units';

export const SEED_PIN = '482913';
export const SAMPLE_VIDEO_PATH = 'dev/sample-data/media/scene-1.mp4';
const SAMPLE_VIDEO_DURATION_SEC = 8;

export interface SeedAccount {
  email: string;
  password: string;
  isVerified?: boolean;
  isVip?: boolean;
  declared18?: boolean;
  /** Stored as videos of at most 30 MB, in as many rooms as they need. */
  usedBytes?: number;
}

/** Returns the header of an MP4 `free` box of `sizeBytes`, which players skip. */
export function createFreeBoxHeader(sizeBytes: number): Buffer {
  const header = Buffer.from('\0\0\0\0free');
  header.writeUInt32BE(sizeBytes);
  return header;
}

/** Writes the sample video padded to `sizeBytes`. The padding is sparse, so it takes no disk space. */
async function writePaddedVideo(filePath: string, sizeBytes: number) {
  await copyFile(SAMPLE_VIDEO_PATH, filePath);
  const file = await open(filePath, 'a');
  const paddingBytes = sizeBytes - (await file.stat()).size;
  await file.write(createFreeBoxHeader(Math.max(0, paddingBytes)));
  await file.truncate(sizeBytes);
  await file.close();
}

async function seedRoom(
  database: Database,
  mediaDirectory: string,
  userId: string,
  title: string,
  videoSizes: number[],
) {
  const expiresAt = new Date(Date.now() + ROOM_LIMITS.maxExpiryDays * DAY_MS);
  const values = { userId, title, performerName: 'Ana Reyes', token: generateToken(16), expiresAt, notesEnabled: true };
  const room = getOnlyRow(
    await database
      .insert(rooms)
      .values({ ...values, pinHash: await hashSecret(SEED_PIN) })
      .returning(),
  );
  for (const [index, sizeBytes] of videoSizes.entries()) {
    const storageKey = `${randomUUID()}.mp4`;
    await writePaddedVideo(path.join(mediaDirectory, storageKey), sizeBytes);
    const video = { label: `Scene ${index + 1}`, ratio: '16:9', durationSec: SAMPLE_VIDEO_DURATION_SEC } as const;
    await database.insert(roomVideos).values({ ...video, roomId: room.id, storageKey, sizeBytes });
  }
}

export async function seedAccount(database: Database, mediaDirectory: string, account: SeedAccount) {
  const { email, password, isVerified = true, isVip = true, declared18 = true, usedBytes = 0 } = account;
  const passwordHash = await hashSecret(password);
  const rows = await database
    .insert(users)
    .values({
      email,
      declared18,
      ...(isVerified ? { emailVerified: true, passwordHash } : { pendingPasswordHash: passwordHash }),
      ...(isVip && {
        subscriptionPlan: 'annual',
        subscriptionState: 'active',
        subscriptionExpiresAt: new Date(Date.now() + 365 * DAY_MS),
      }),
    })
    .returning();
  const user = getOnlyRow(rows);

  const { maxSizeBytes } = ROOM_VIDEO_LIMITS;
  const videoSizes = Array.from({ length: Math.ceil(usedBytes / maxSizeBytes) }, (_, index) =>
    Math.min(maxSizeBytes, usedBytes - index * maxSizeBytes),
  );
  for (let roomNumber = 1; videoSizes.length > 0; roomNumber++) {
    await seedRoom(
      database,
      mediaDirectory,
      user.id,
      `Audition ${roomNumber}`,
      videoSizes.splice(0, ROOM_LIMITS.maxVideoCount),
    );
  }
  return user;
}
