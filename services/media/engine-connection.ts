import type { EngineMethods, HostMethods } from '@/lib/media/protocol';
import { createRpcEndpoint, type RpcCall, type RpcHandlers } from '@/lib/media/rpc';
import { CancelledError, throwIfCancelled, UserError } from '@/lib/user-error';

/** A working engine reports progress or reads a file far more often. A silent one has lost its codecs or its process. */
export const INACTIVITY_TIMEOUT_MS = 60_000;

export interface EnginePageListener {
  onMessage(text: string): void;
  /** The system ended the page's process. */
  onTerminated(): void;
}

/** A loaded copy of the engine's page: a WebView on the phone. */
export interface EnginePage {
  postMessage(text: string): void;
  close(): void;
}

export type OpenEnginePage = (listener: EnginePageListener) => EnginePage;

type FileHandlers = Omit<RpcHandlers<HostMethods>, 'reportReady'>;

/** Connects to one page, until that page dies or stops answering. */
function startSession(openPage: OpenEnginePage, fileHandlers: FileHandlers) {
  let isClosed = false;
  let activeCallCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let startup: { resolve(): void; reject(error: unknown): void };
  const ready = new Promise<void>((resolve, reject) => (startup = { resolve, reject }));

  const endpoint = createRpcEndpoint<HostMethods, EngineMethods>((text) => isClosed || page.postMessage(text), {
    ...fileHandlers,
    async reportReady({ hasWebCodecs }) {
      if (hasWebCodecs) startup.resolve();
      else close(new UserError('media.error.unsupportedSystem'));
    },
  });
  const page = openPage({
    onMessage(text) {
      restartTimeout();
      endpoint.receiveMessage(text);
    },
    onTerminated: () => close(),
  });

  function close(error = new UserError('media.error.interrupted')): void {
    if (isClosed) return;
    isClosed = true;
    page.close();
    startup.reject(error);
    endpoint.rejectPendingCalls(error);
  }

  function restartTimeout(): void {
    clearTimeout(timeout);
    if (activeCallCount > 0) timeout = setTimeout(() => close(), INACTIVITY_TIMEOUT_MS);
  }

  function waitUntilReady(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancel = () => reject(new CancelledError());
      signal?.addEventListener('abort', cancel);
      ready.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
    });
  }

  const call: RpcCall<EngineMethods> = async (method, parameters, options) => {
    activeCallCount += 1;
    restartTimeout();
    try {
      await waitUntilReady(options?.signal);
      return await endpoint.call(method, parameters, options);
    } finally {
      activeCallCount -= 1;
      restartTimeout();
    }
  };

  return { call, isClosed: () => isClosed };
}

/** Returns the function that calls the engine. It opens a page for the first call, and another after that one dies. */
export function connectToEngine(openPage: OpenEnginePage, fileHandlers: FileHandlers): RpcCall<EngineMethods> {
  let session: ReturnType<typeof startSession> | undefined;
  return async (method, parameters, options) => {
    throwIfCancelled(options?.signal);
    if (!session || session.isClosed()) session = startSession(openPage, fileHandlers);
    return session.call(method, parameters, options);
  };
}
