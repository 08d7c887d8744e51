import { create } from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OpenConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmation = create<{ confirmation: OpenConfirmation | null }>(() => ({
  confirmation: null,
}));

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmation.getState().confirmation?.resolve(false);
  return new Promise((resolvePromise) => {
    function resolve(isConfirmed: boolean): void {
      useConfirmation.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    }
    useConfirmation.setState({ confirmation: { ...confirmation, resolve } });
  });
}

export async function confirmDestructiveAction({
  onConfirm,
  ...confirmation
}: Omit<Confirmation, 'isDestructive'> & { onConfirm(): unknown }): Promise<void> {
  if (await requestConfirmation({ ...confirmation, isDestructive: true })) await onConfirm();
}
