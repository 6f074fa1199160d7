import { create } from 'zustand';

import { failedWith, toFailure } from '@/domain/failure';

export interface ToastMessage {
  tone: 'success' | 'info' | 'danger';
  text: string;
}

export const useToasts = create<{ latest: ToastMessage | null }>(() => ({ latest: null }));

const show = (latest: ToastMessage) => useToasts.setState({ latest });

export const toast = {
  done: (text: string) => show({ tone: 'success', text }),
  note: (text: string) => show({ tone: 'info', text }),
  failed(error: unknown) {
    if (!failedWith(error, 'cancelled')) show({ tone: 'danger', text: toFailure(error).message });
  },
};
