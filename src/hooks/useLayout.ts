import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

const WIDE_FROM = 600;
const SHORT_BELOW = 480;

/** `isWide` is a tablet or a phone on its side; `isShort` is only the latter. */
export function useWindowShape() {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isWide: width >= WIDE_FROM, isShort: height < SHORT_BELOW };
}

/** The size of the view that takes `onLayout`, which is 0 by 0 until it is first laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser measures a screen that lies under another as empty.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
