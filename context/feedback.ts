import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'info' | 'error';
}

export interface Confirmation {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

interface Feedback {
  toast?: Toast;
  question?: Confirmation & { answer: (confirmed: boolean) => void };
}

export const useFeedback = create<Feedback>(() => ({}));

export function showToast(message: string, tone: Toast['tone'] = 'info'): void {
  useFeedback.setState({ toast: { message, tone } });
}

/** Asks in a dialog, and resolves with whether the user went ahead. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: undefined });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...confirmation, answer } });
  });
}
