import { use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { OverlayLayerContext } from './overlayLayer';

const DOUBLE_TAP_MS = 300;
const REACH = 32;

/** Catches the second half of a double tap on Save, which would land on a pad, Run or All off. */
export function DoubleTapShield() {
  const layer = use(OverlayLayerContext);
  const tap = useStore(layer, ({ closingTap }) => closingTap);
  // On Android, gestures pass through a bare view to those beneath it.
  const [gesture] = useState(() => Gesture.Tap());

  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => layer.setState({ closingTap: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [layer, tap]);

  if (!tap) return null;
  const place = { left: tap.pageX - REACH, top: tap.pageY - REACH, width: 2 * REACH, height: 2 * REACH };
  return (
    <GestureDetector gesture={gesture}>
      <View testID="double-tap-shield" style={[{ position: 'absolute' }, place]} />
    </GestureDetector>
  );
}
