import { CancelledError, UserError } from '@/lib/user-error';

type SerializedError = Pick<UserError, 'messageKey' | 'parameters'> | { message: string };

type Message =
  | { type: 'request'; id: number; method: string; parameters: unknown }
  | { type: 'cancel'; id: number }
  | { type: 'progress'; id: number; fraction: number }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'error'; id: number; error: SerializedError };

/** Maps each method's name to its parameters and result, which must survive JSON. */
export type RpcMethods = Record<string, { parameters: unknown; result: unknown }>;

export interface RpcContext {
  /** Aborted when the caller cancels. */
  signal: AbortSignal;
  reportProgress(fraction: number): void;
}

export type RpcHandlers<Methods extends RpcMethods> = {
  [Name in keyof Methods]: (
    parameters: Methods[Name]['parameters'],
    context: RpcContext,
  ) => Promise<Methods[Name]['result']>;
};

export type RpcCall<Methods extends RpcMethods> = <Name extends keyof Methods & string>(
  method: Name,
  parameters: Methods[Name]['parameters'],
  options?: { signal?: AbortSignal; onProgress?(fraction: number): void },
) => Promise<Methods[Name]['result']>;

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: unknown): void;
  onProgress?(fraction: number): void;
}

const serializeError = (error: unknown): SerializedError =>
  error instanceof UserError
    ? { messageKey: error.messageKey, parameters: error.parameters }
    : { message: String(error) };

const deserializeError = (error: SerializedError) =>
  'messageKey' in error ? new UserError(error.messageKey, error.parameters) : new Error(error.message);

/** Returns one end of a two-way channel of concurrent, cancellable calls over string messages. */
export function createRpcEndpoint<Local extends RpcMethods, Remote extends RpcMethods>(
  postMessage: (text: string) => void,
  handlers: RpcHandlers<Local>,
) {
  const pendingCalls = new Map<number, PendingCall>();
  const runningHandlers = new Map<number, AbortController>();
  const send = (message: Message) => postMessage(JSON.stringify(message));
  let nextId = 0;

  async function handleRequest(id: number, method: keyof Local, parameters: unknown): Promise<void> {
    const controller = new AbortController();
    runningHandlers.set(id, controller);
    const reportProgress = (fraction: number) => send({ type: 'progress', id, fraction });
    try {
      const result = await handlers[method](parameters, { signal: controller.signal, reportProgress });
      send({ type: 'result', id, result });
    } catch (error) {
      send({ type: 'error', id, error: serializeError(error) });
    } finally {
      runningHandlers.delete(id);
    }
  }

  const call: RpcCall<Remote> = async (method, parameters, { signal, onProgress } = {}) => {
    if (signal?.aborted) throw new CancelledError();
    const id = nextId++;
    // A cancelled call rejects at once, since the other end may be unresponsive.
    const cancel = () => {
      send({ type: 'cancel', id });
      pendingCalls.get(id)?.reject(new CancelledError());
    };
    signal?.addEventListener('abort', cancel);
    try {
      return await new Promise((resolve, reject) => {
        pendingCalls.set(id, { resolve, reject, onProgress });
        send({ type: 'request', id, method, parameters });
      });
    } finally {
      pendingCalls.delete(id);
      signal?.removeEventListener('abort', cancel);
    }
  };

  function receiveMessage(text: string): void {
    const message = JSON.parse(text) as Message;
    switch (message.type) {
      case 'request':
        return void handleRequest(message.id, message.method, message.parameters);
      case 'cancel':
        return runningHandlers.get(message.id)?.abort();
      case 'progress':
        return pendingCalls.get(message.id)?.onProgress?.(message.fraction);
      case 'result':
        return pendingCalls.get(message.id)?.resolve(message.result);
      case 'error':
        return pendingCalls.get(message.id)?.reject(deserializeError(message.error));
    }
  }

  return {
    call,
    receiveMessage,
    rejectPendingCalls: (error: unknown) => pendingCalls.forEach(({ reject }) => reject(error)),
  };
}
