import path from 'node:path';

import { createApp } from './app';
import { parseConfig } from './config';
import { createContext } from './context';
import { migrateDatabase } from './db/database';
import { serve } from './serve';

// build.ts puts the migrations and the page assets beside this file's bundle.
async function main() {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL, path.join(__dirname, 'drizzle'));
  const context = createContext(config);
  await serve(context, createApp(context, path.join(__dirname, 'assets')));
}

main().catch((error: Error) => {
  console.error(`The server did not start. ${error.message || String(error.stack)}`);
  process.exit(1);
});
