import { create } from 'zustand';

import { hasCode, toAppError } from '@/domain/errors';

export interface Toast {
  text: string;
  action?: { label: string; run(): void };
}

interface Notice {
  title: string;
  message: string;
  /** The files or pages that the message is about, each with its own cause. */
  items?: { name: string; detail: string }[];
}

export interface Question extends Notice {
  /** Without it, the dialog only informs. */
  confirmLabel?: string;
  isDestructive?: boolean;
}

interface Choice<Value> extends Notice {
  options: { value: Value; label: string; look?: 'primary' | 'plain' | 'danger' }[];
}

interface NoticesState {
  toast: Toast | null;
  isToastCarried: boolean;
  /** The first is on screen; the rest wait their turn. */
  questions: (Choice<unknown> & { answer(optionIndex: number | null): void })[];
}

export const useNotices = create<NoticesState>(() => ({
  toast: null,
  isToastCarried: false,
  questions: [],
}));

export const showToast = (toast: Toast) => useNotices.setState({ toast, isToastCarried: false });

export const hideToast = () => useNotices.setState({ toast: null });

export const isToastShown = (toast?: Toast) => useNotices.getState().toast === toast;

/** Call before leaving a screen, if its toast is meant for the next one. */
export const carryToastOver = () => useNotices.setState({ isToastCarried: true });

export const leaveToastBehind = () =>
  useNotices.setState(({ toast, isToastCarried }) => ({
    toast: isToastCarried ? toast : null,
    isToastCarried: false,
  }));

/** Null when the user backs out. */
export function choose<const Value>(choice: Choice<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const entry = {
      ...choice,
      answer(optionIndex: number | null) {
        useNotices.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== entry),
        }));
        resolve(optionIndex === null ? null : choice.options[optionIndex].value);
      },
    };
    useNotices.setState(({ questions }) => ({ questions: [...questions, entry] }));
  });
}

export async function ask({ confirmLabel, isDestructive, ...notice }: Question): Promise<boolean> {
  const options: Choice<boolean>['options'] = confirmLabel
    ? [
        { value: false, label: 'Cancel', look: 'plain' },
        { value: true, label: confirmLabel, look: isDestructive ? 'danger' : 'primary' },
      ]
    : [{ value: false, label: 'OK' }];
  return (await choose({ ...notice, options })) ?? false;
}

export function showError(error: unknown) {
  if (hasCode(error, 'cancelled')) return;
  const { message, reason } = toAppError(error);
  void ask({ title: message, message: reason });
}

/** Runs what a tap started, and shows its failure. */
export const attempt = (work: Promise<unknown>) => void work.catch(showError);
