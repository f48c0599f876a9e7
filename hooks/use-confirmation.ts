import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmation = create<{ pending: PendingConfirmation | null }>(() => ({ pending: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().pending?.resolve(isConfirmed);
  useConfirmation.setState({ pending: null });
}

/** Shows the confirm dialog and resolves to the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ pending: { ...confirmation, resolve } }));
}
