import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useLinkEvent } from './useLinkEvent';
import { useStableCallback } from './useStableCallback';

/** `forced`: the finger may still be down, but the hold is over. */
export type HoldEnd = 'lifted' | 'forced';

interface HoldOptions {
  disabled: boolean;
  onBegin(): void;
  onEnd(how: HoldEnd): void;
}

/**
 * Letting go, for anything that is held. Every `onBegin` is followed by exactly one `onEnd`: on lift or
 * gesture cancel, on leaving the screen, on being disabled or removed, and whenever the link lets go.
 */
export function useHold({ disabled, onBegin, onEnd }: HoldOptions) {
  const held = useRef(false);
  const isHeld = useCallback(() => held.current, []);
  const begin = useStableCallback(() => {
    if (disabled || held.current) return;
    held.current = true;
    onBegin();
  });
  const end = useStableCallback((how: HoldEnd) => {
    if (!held.current) return;
    held.current = false;
    onEnd(how);
  });
  const lift = useCallback(() => end('lifted'), [end]);
  const force = useCallback(() => end('forced'), [end]);

  useLinkEvent('rest', force);
  useFocusEffect(useCallback(() => force, [force]));
  useEffect(() => {
    if (disabled) force();
  }, [disabled, force]);

  return { begin, lift, isHeld };
}
