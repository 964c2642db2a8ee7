import type { ViewProps } from 'react-native';
import {
  STICK_PUSHES,
  strideOf,
  toggleHold,
  type HoldActions,
  type SliderActions,
  type StickActions,
  type StickWay,
} from './actions';

export function tapAccess(activate: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    // TalkBack's double tap is the action. VoiceOver's is the tap, and without it a brief touch.
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => activate(),
    onAccessibilityTap: () => activate(),
  };
}

export function holdAccess(hold: HoldActions): ViewProps {
  return tapAccess(() => toggleHold(hold));
}

export function sliderAccess({ range, stepBy }: SliderActions): ViewProps {
  return {
    accessible: true,
    // On iOS the `slider` role sets no trait, so VoiceOver would offer no swipes.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      stepBy(strideOf(range) * (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
}

export function stickAccess({ nameOf, pushToward }: StickActions): ViewProps {
  const ways = Object.keys(STICK_PUSHES) as StickWay[];
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }, ...ways.map((name) => ({ name, label: nameOf(name) }))],
    onAccessibilityAction({ nativeEvent }) {
      const { x, y } = STICK_PUSHES[ways.find((way) => way === nativeEvent.actionName) ?? 'centre'];
      pushToward(x, y);
    },
    onAccessibilityTap: () => pushToward(0, 0),
  };
}

/** A phone gives a whole touch to the view where it began, so there is nothing to do. */
export function ignoreRestOfTouch(): void {}
