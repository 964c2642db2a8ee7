import { Gesture } from 'react-native-gesture-handler';

/**
 * Follows a touch from down to lift. It claims the touch on its first movement, before a scroll view around
 * it can, and shares no finger with any other control, so each can be held alongside the rest. Both callbacks
 * are worklets, and `onUp` may come twice.
 */
export function holdGesture(disabled: boolean, onDown: () => void, onUp: () => void) {
  return Gesture.Pan()
    .enabled(!disabled)
    .minDistance(0)
    .onBegin(onDown)
    .onTouchesUp(({ numberOfTouches }) => {
      'worklet';
      // iOS finalizes a pan that never moved only once UIKit resets it.
      if (numberOfTouches === 0) onUp();
    })
    .onFinalize(onUp);
}
