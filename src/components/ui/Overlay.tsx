import { createContext, use, useId, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';

/** The overlays that want to open above the app, or above another overlay, in the order of their asking. */
const createQueue = () => createStore<{ ids: string[] }>(() => ({ ids: [] }));
const QueueContext = createContext(createQueue());

/** A modal window. iOS refuses one beside another, and never tries again, so each waits for its turn. */
export function Overlay({ label, onClose, children }: PropsWithChildren<{ label: string; onClose(): void }>) {
  const id = useId();
  const { lifecycle } = useApp().services;
  const siblings = use(QueueContext);
  const [above] = useState(createQueue);
  const hasTurn = useStore(siblings, ({ ids }) => ids[0] === id);
  const isCovered = useStore(above, ({ ids }) => ids.length > 0);

  useLayoutEffect(() => lifecycle.lendFocus(), [lifecycle]);
  useLayoutEffect(() => {
    siblings.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => siblings.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [siblings, id]);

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
      <GestureHandlerRootView>
        <QueueContext value={above}>{children}</QueueContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
