// The entry point of a test server. It runs in a child process, so that tests can run several and kill one.
import { startDevServer } from '@/dev/server/start-dev-server';

process.on('disconnect', () => process.exit());
process.on('message', () =>
  process.send?.({ current: process.memoryUsage.rss(), peak: process.resourceUsage().maxRSS * 1024 }),
);
// Otherwise the IPC channel would keep the process alive after a graceful shutdown.
process.channel?.unref();

void startDevServer(process.env, process.env.ASSET_DIRECTORY ?? '').then(() => process.send?.('listening'));
