import { findUserByEmail } from '@/server/accounts/repository';
import type { ServerContext } from '@/server/context';
import { findModerator } from '@/server/moderation/moderator-repository';
import { saveModerator } from '@/server/moderation/moderators';

import { createDatabaseIfMissing, DEV_DATABASE_URL } from './dev-database';
import { DEV_ENVIRONMENT } from './dev-environment';
import { SEED_PIN, seedAccount } from './seed';
import { startDevServer } from './start-dev-server';
import { TEST_LOGINS, TEST_MODERATOR_EMAIL, TEST_PASSWORD } from './test-logins';

const API_PORT = 3000;
const SMTP_PORT = 1025;
const INBOX_PORT = 1080;
const LOOPBACK_ADDRESS = '127.0.0.1';

/** This computer's address on the network, for a real phone. */
const devHost = process.env.DEV_HOST;
const apiUrl = `http://${devHost || 'localhost'}:${API_PORT}`;

async function seedTestLogins({ database, config }: ServerContext) {
  for (const login of TEST_LOGINS) {
    if (await findUserByEmail(database, login.email)) continue;
    await seedAccount(database, config.MEDIA_DIRECTORY, { ...login, password: TEST_PASSWORD });
  }
  if (await findModerator(database, TEST_MODERATOR_EMAIL)) return;
  await saveModerator(database, TEST_MODERATOR_EMAIL, TEST_PASSWORD);
}

async function main() {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const { host } = new URL(DEV_DATABASE_URL);
    console.log(
      `PostgreSQL at ${host} is unreachable (${message || code}), so cloud features are off. Set DEV_DATABASE_URL.`,
    );
    return;
  }

  // maildev has no CommonJS entry point.
  const { MailDev } = await import('maildev');
  const mailCatcher = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: SMTP_PORT,
    webIp: LOOPBACK_ADDRESS,
    web: INBOX_PORT,
    silent: true,
  });
  await mailCatcher.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => mailCatcher.stop());

  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${SMTP_PORT}?ignoreTLS=true`,
    MEDIA_DIRECTORY: '.dev-data/media',
    PUBLIC_BASE_URL: apiUrl,
    HOST: devHost ? '0.0.0.0' : LOOPBACK_ADDRESS,
    PORT: String(API_PORT),
  };
  await seedTestLogins(await startDevServer(environment, '.dev-data/page-assets'));

  console.log(`API         ${apiUrl}\nMail inbox  http://localhost:${INBOX_PORT}`);
  console.log(`Test logins (password ${TEST_PASSWORD}, room PIN ${SEED_PIN})`);
  for (const { email, description } of TEST_LOGINS) console.log(`  ${email.padEnd(28)}${description}`);
  console.log(`  ${TEST_MODERATOR_EMAIL.padEnd(28)}Review Queue at ${apiUrl}/moderation`);
}

main().catch((error: unknown) => {
  console.error('The dev server did not start.', error);
  process.exit(1);
});
