import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';

import { MINUTE_MS, SECOND_MS } from '@/shared/units';

import { closeContext, type ServerContext } from './context';
import { startMaintenance } from './maintenance/service';

/** Lets a 30 MB upload finish at 0.3 Mbit/s, and stays below the age at which clean-up removes a partial file. */
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;
/** Longer than the idle timeout of common proxies, which would otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Listens until SIGTERM or SIGINT, then lets the requests in progress finish and closes `context`. */
export async function serve(context: ServerContext, listener: RequestListener) {
  const { config, logger } = context;
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const stopMaintenance = startMaintenance(context);
  logger.info({ address: server.address() }, 'Server listening');

  async function shutDown() {
    logger.info('Server shutting down');
    // `close` ends only the connections that are idle at the time of the call.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server.close(), 'close'), stopMaintenance()]);
    await closeContext(context);
  }
  void Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(shutDown);
}
