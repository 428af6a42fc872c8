import { create } from 'zustand';

import { hasCode, toAppError } from '@/domain/errors';

export interface Toast {
  text: string;
  action?: { label: string; run(): void };
}

export interface Question {
  title: string;
  message: string;
  /** The files or pages that the message is about, each with its own cause. */
  items?: { name: string; detail: string }[];
  /** Without it, the dialog only informs. */
  confirmLabel?: string;
  isDestructive?: boolean;
}

interface NoticesState {
  toast: Toast | null;
  /** The first is on screen; the rest wait their turn. */
  questions: (Question & { answer(isConfirmed: boolean): void })[];
}

export const useNotices = create<NoticesState>(() => ({ toast: null, questions: [] }));

export const showToast = (toast: Toast) => useNotices.setState({ toast });

export const hideToast = () => useNotices.setState({ toast: null });

export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const entry = {
      ...question,
      answer(isConfirmed: boolean) {
        useNotices.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== entry),
        }));
        resolve(isConfirmed);
      },
    };
    useNotices.setState(({ questions }) => ({ questions: [...questions, entry] }));
  });
}

export function showError(error: unknown) {
  if (hasCode(error, 'cancelled')) return;
  const { message, reason } = toAppError(error);
  void ask({ title: message, message: reason });
}

/** Runs what a tap started, and shows its failure. */
export const attempt = (work: Promise<unknown>) => void work.catch(showError);
