import { create } from 'zustand';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export const useQuestion = create<{ question: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  question: null,
}));

/** Asks in the app's own dialog, and resolves to the answer. */
export function askToConfirm(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ question: null });
      resolve(yes);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}
