import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BounceProps } from './Bounce';

export function Bounce({ isChosen, children }: BounceProps): ReactElement {
  return <View className={isChosen ? 'web:motion-safe:animate-chosen' : ''}>{children}</View>;
}
