import { spawn } from 'node:child_process';
import { once } from 'node:events';

const CHILD_SCRIPT = `
  const logger = require('./server/logger.ts').createLogger({ LOG_LEVEL: 'info' });
  logger.info('First line');
  logger.info('Second line');
  process.exit(0);
`;

test('the process exits when the reader of its log has gone', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', '--eval', CHILD_SCRIPT], {
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 15_000,
    killSignal: 'SIGKILL',
  });

  child.stdout.destroy();

  expect(await once(child, 'exit')).toEqual([0, null]);
}, 20_000);
