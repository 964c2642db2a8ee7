import { useFocusEffect } from 'expo-router';
import { createNanoEvents } from 'nanoevents';
import { useCallback, useEffect, useRef } from 'react';
import { useLinkEvent } from './useLinkEvent';
import { useStableCallback } from './useStableCallback';

/** `forced`: the finger may still be down, but the hold is over. */
export type HoldEnd = 'lifted' | 'forced';

interface HoldOptions {
  disabled: boolean;
  onBegin?(): void;
  onEnd(how: HoldEnd): void;
}

const holds = createNanoEvents<{ end(): void }>();

/** Ends every hold, so that a finger that stays down after Stop starts nothing again. */
export function endEveryHold(): void {
  holds.emit('end');
}

/**
 * Letting go, for anything that is held. Every `onBegin` is followed by exactly one `onEnd`: on lift or
 * gesture cancel, on leaving the screen, on being disabled or removed, on Stop, and when the link lets go.
 */
export function useHold({ disabled, onBegin, onEnd }: HoldOptions) {
  const held = useRef(false);
  const isHeld = useCallback(() => held.current, []);
  const begin = useStableCallback(() => {
    if (disabled || held.current) return;
    held.current = true;
    onBegin?.();
  });
  const end = useStableCallback((how: HoldEnd) => {
    if (!held.current) return;
    held.current = false;
    onEnd(how);
  });
  const lift = useCallback(() => end('lifted'), [end]);
  const force = useCallback(() => end('forced'), [end]);

  useLinkEvent('rest', force);
  useEffect(() => holds.on('end', force), [force]);
  useFocusEffect(useCallback(() => force, [force]));
  useEffect(() => {
    if (disabled) force();
  }, [disabled, force]);

  return { begin, lift, isHeld };
}
