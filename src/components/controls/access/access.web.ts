import type { KeyboardEvent, MouseEvent } from 'react';
import {
  STICK_PUSHES,
  strideOf,
  toggleHold,
  type HoldActions,
  type SliderActions,
  type StickActions,
  type StickWay,
} from './actions';

const PRESS_KEYS = { Enter: true, ' ': true };
const ARROW_KEYS = { ArrowUp: 'up', ArrowDown: 'down', ArrowLeft: 'left', ArrowRight: 'right' } as const;

/** Use it in the capture phase: gesture-handler takes Enter and Space for a touch in the view's middle. */
function onKeys<Meaning>(keys: Record<string, Meaning>, act?: (meaning: Meaning, isRepeat: boolean) => void) {
  return (event: KeyboardEvent) => {
    const meaning = keys[event.key];
    if (event.key in PRESS_KEYS) event.stopPropagation();
    if (meaning === undefined) return;
    event.preventDefault();
    act?.(meaning, event.repeat);
  };
}

function buttonAccess(press: () => void, activate: () => void, lift?: () => void) {
  return {
    role: 'button',
    onKeyDownCapture: onKeys(PRESS_KEYS, (_, isRepeat) => isRepeat || press()),
    onKeyUpCapture: onKeys(PRESS_KEYS, lift),
    onBlur: lift,
    // A screen reader's click comes with no pointer, so no gesture has seen it.
    onClick: ({ detail }: MouseEvent) => detail === 0 && activate(),
  };
}

export function tapAccess(activate: () => void) {
  return buttonAccess(activate, activate);
}

/** The keys that hold the focused control. Losing focus must not end a hold that is a finger's. */
const keysDown = new Set<StickWay | 'press'>();

export function holdAccess(hold: HoldActions) {
  const press = () => {
    keysDown.add('press');
    hold.begin();
  };
  return buttonAccess(
    press,
    () => toggleHold(hold),
    () => keysDown.delete('press') && hold.lift(),
  );
}

export function sliderAccess({ range, stepBy }: SliderActions) {
  const stride = strideOf(range);
  const steps = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
  const leaps = { PageUp: stride, PageDown: -stride, Home: -Infinity, End: Infinity };
  return { role: 'slider', tabIndex: 0, onKeyDownCapture: onKeys({ ...steps, ...leaps }, stepBy) };
}

export function stickAccess({ pushToward }: StickActions) {
  const along = (axis: 'x' | 'y') =>
    Object.values(ARROW_KEYS).reduce(
      (sum, way) => sum + (keysDown.has(way) ? STICK_PUSHES[way][axis] : 0),
      0,
    );
  const follow = () => pushToward(along('x'), along('y'));
  return {
    role: 'application',
    tabIndex: 0,
    onKeyDownCapture: onKeys(ARROW_KEYS, (way, isRepeat) => {
      if (isRepeat) return;
      keysDown.add(way);
      follow();
    }),
    onKeyUpCapture: onKeys(ARROW_KEYS, (way) => keysDown.delete(way) && follow()),
    onFocus: () => keysDown.clear(),
    onBlur: () => keysDown.size > 0 && pushToward(0, 0),
  };
}

/** A browser clicks whatever lies under a finger as it lifts, such as a Run button that has replaced Stop. */
export function ignoreRestOfTouch(): void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('click', (event) => event.detail > 0 && event.stopPropagation(), options);
  for (const name of ['click', 'pointerdown'])
    document.addEventListener(name, () => listening.abort(), options);
}
