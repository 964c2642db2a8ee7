import { use, useId, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Modal, type GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { DoubleTapShield } from './DoubleTapShield';
import { createOverlayLayer, OverlayLayerContext, type OverlayLayer } from './overlayLayer';

/** A modal window. iOS refuses one beside another, and never tries again, so each waits for its turn. */
export function Overlay({ label, onClose, children }: PropsWithChildren<{ label: string; onClose(): void }>) {
  const id = useId();
  const { lifecycle } = useApp().services;
  const siblings = use(OverlayLayerContext);
  const [above] = useState(createOverlayLayer);
  const lastTap = useRef<OverlayLayer['closingTap']>(undefined);
  const hasTurn = useStore(siblings, ({ ids }) => ids[0] === id);
  const isCovered = useStore(above, ({ ids }) => ids.length > 0);

  useLayoutEffect(() => lifecycle.lendFocus(), [lifecycle]);
  useLayoutEffect(() => {
    siblings.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      siblings.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
        closingTap: lastTap.current,
      }));
  }, [siblings, id]);

  function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTap.current = { pageX, pageY };
    return false;
  }

  if (!hasTurn) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView onStartShouldSetResponderCapture={noteTap}>
        <OverlayLayerContext value={above}>
          {children}
          <DoubleTapShield />
        </OverlayLayerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
