import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export interface ProcessOptions {
  /** Makes the kernel refuse to grow any file beyond about this size, as a full disk does. */
  maxFileSizeBytes?: number;
}

const ULIMIT_BLOCK_BYTES = 512;

export async function startServerProcess(
  environment: Record<string, string>,
  { maxFileSizeBytes }: ProcessOptions = {},
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const limitCommand = maxFileSizeBytes ? `ulimit -f ${Math.ceil(maxFileSizeBytes / ULIMIT_BLOCK_BYTES)};` : '';
  const child = spawn(
    'sh',
    ['-c', `${limitCommand} exec "$0" --import tsx tests/support/server/process-entry.ts`, process.execPath],
    {
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'production',
        PUBLIC_BASE_URL: url,
        ...environment,
        HOST: '127.0.0.1',
        PORT: String(port),
      },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    },
  );
  let log = '';
  child.stdout?.on('data', (chunk) => (log += chunk));
  const exited = once(child, 'exit');
  const [firstMessage] = await Promise.race([once(child, 'message'), exited]);
  if (firstMessage !== 'listening') throw new Error(`The server process exited with code ${firstMessage}`);

  return {
    url,
    readLog: () => log,
    /** Returns the process's resident memory. */
    async getMemoryBytes(measure: 'current' | 'peak'): Promise<number> {
      child.send('memory');
      const [memoryBytes] = await once(child, 'message');
      return memoryBytes[measure];
    },
    /** Sends `signal` and returns the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
