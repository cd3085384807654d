import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { acceptTap } from '@/utils/doubleTap';

interface TapHandlers {
  onTouchStart: () => void;
  onPress: (event?: GestureResponderEvent) => void;
}

/** Calls `onTap` for every tap but the stray half of a double tap. */
export function useDeliberateTap(onTap: () => void, purpose = ''): TapHandlers {
  const control = useId() + purpose;
  const isFinger = useRef(false);

  function isDeliberate({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
    // The event's own time holds even when drawing the next screen has kept it waiting.
    const { pageX: x, pageY: y, timestamp: time = timeStamp } = nativeEvent;
    // Browsers count the clicks of a mouse and give a key none, but Safari does not count taps.
    const isCounted = !isFinger.current && 'detail' in nativeEvent;
    isFinger.current = false;
    return acceptTap(
      { control, x, y, time },
      isCounted ? Number(nativeEvent.detail) > 1 : undefined,
    );
  }

  return {
    onTouchStart: () => void (isFinger.current = true),
    onPress(event) {
      if (!event?.nativeEvent || isDeliberate(event)) onTap();
    },
  };
}
