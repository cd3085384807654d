import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { SpringPressableProps } from './SpringPressable';

const SPRING_CLASSES =
  'select-none transition-transform duration-200 ease-[cubic-bezier(0.3,1.6,0.6,1)] motion-safe:active:scale-[0.97]';

export function SpringPressable({ className, ...pressable }: SpringPressableProps): ReactElement {
  // react-native-web takes the space bar only on buttons, and Enter on all but links.
  const onKeyDown = (event: KeyboardEvent<HTMLElement>): void => {
    const missedKey = pressable.role === 'link' ? 'Enter' : ' ';
    if (event.key !== missedKey || pressable.role === 'button') return;
    event.preventDefault();
    event.currentTarget.click();
  };
  return (
    <Pressable className={`${SPRING_CLASSES} ${className}`} {...{ onKeyDown }} {...pressable} />
  );
}
