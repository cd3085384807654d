import type { Confirmation, ScreenState } from '@/store/screen';
import { currentAccount } from './session';

export function setScreenState(changes: Partial<ScreenState>): void {
  currentAccount().screen.setState(changes);
}

/** Asks before something that cannot be undone. `Alert.alert` does nothing on the web. */
export function askToConfirm(question: Confirmation): Promise<boolean> {
  const { screen } = currentAccount();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      screen.setState({ confirmation: null });
      resolve(confirmed);
    };
    screen.setState({ confirmation: { ...question, answer } });
  });
}
