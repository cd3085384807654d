import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
}

interface Asked extends Question {
  answer: (confirmed: boolean) => void;
}

export const useConfirmation = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Asks before something that cannot be undone. `Alert.alert` does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmation.setState({ asked: null });
      resolve(confirmed);
    };
    useConfirmation.setState({ asked: { ...question, answer } });
  });
}
