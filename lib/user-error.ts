import type { AppMessageKey } from '@/locales/app';
import type { MessageParameters } from '@/locales/translator';

/** An expected failure, which the user sees as the catalog message `messageKey`. */
export class UserError extends Error {
  constructor(
    readonly messageKey: AppMessageKey,
    readonly parameters: MessageParameters = {},
    options?: ErrorOptions,
  ) {
    super(`${messageKey} ${JSON.stringify(parameters)}`, options);
    this.name = 'UserError';
  }
}

export type Permission = 'camera' | 'microphone' | 'photos' | 'notifications';

export class PermissionDeniedError extends UserError {
  constructor(readonly permission: Permission) {
    super(`common.permission.${permission}`);
    this.name = 'PermissionDeniedError';
  }
}

/** Ends work that the user cancelled. It is never shown. */
export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled');
    this.name = 'CancelledError';
  }
}

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}
