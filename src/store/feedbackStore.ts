import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` shows the confirm button alone. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ToastRequest {
  message: string;
  onUndo?: () => void;
}

export interface FeedbackState {
  dialog: (DialogRequest & { answer: (isConfirmed: boolean) => void }) | null;
  toast: ToastRequest | null;
  /** Shows the app's dialog and resolves to whether it was confirmed. Close any open sheet first. */
  confirm: (request: DialogRequest) => Promise<boolean>;
  showToast: (request: ToastRequest) => void;
  hideToast: () => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => ({
    dialog: null,
    toast: null,
    confirm(request) {
      get().dialog?.answer(false);
      return new Promise((resolve) => {
        const answer = (isConfirmed: boolean): void => {
          set({ dialog: null });
          resolve(isConfirmed);
        };
        set({ dialog: { ...request, answer } });
      });
    },
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
