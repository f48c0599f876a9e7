import { stat } from 'node:fs/promises';

import { hashSecret, verifySecret } from './secrets';

test('file I/O does not queue behind a burst of verifications', async () => {
  const pinHash = await hashSecret('482913');
  let finishedCount = 0;
  const verifications = Array.from({ length: 40 }, () => verifySecret(pinHash, '482913').then(() => finishedCount++));
  await Promise.race(verifications);

  await stat(__filename);

  expect(finishedCount).toBeLessThan(20);
  await Promise.all(verifications);
});
