import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '@/hooks/useTheme';
import { clamp, rescale } from '@/lib/numbers';
import { DISABLED_OPACITY, radius, size } from '@/theme/theme';

const THUMB = 28;
const RAIL = 6;
/** A drag must go this far sideways before it goes as far up or down, or it is a scroll. */
const INTENT_DISTANCE = 8;

interface SliderTrackProps {
  position: SharedValue<number>;
  min: number;
  max: number;
  disabled: boolean;
  onSlide(value: number): void;
  onSettle(): void;
}

export const SliderTrack = memo(function SliderTrack(props: SliderTrackProps) {
  const { position, min, max, disabled, onSlide, onSettle } = props;
  const styles = useStyles();
  const travel = useSharedValue(0);

  const gesture = useMemo(() => {
    const slideTo = ({ x }: { x: number }) => {
      'worklet';
      const value = Math.round(
        clamp(rescale(x - THUMB / 2, { min: 0, max: travel.get() }, { min, max }), min, max),
      );
      if (value === position.get()) return;
      scheduleOnRN(onSlide, value);
      position.set(value);
    };
    const drag = Gesture.Pan()
      .enabled(!disabled)
      .activeOffsetX([-INTENT_DISTANCE, INTENT_DISTANCE])
      .failOffsetY([-INTENT_DISTANCE, INTENT_DISTANCE])
      .onStart(slideTo)
      .onUpdate(slideTo)
      .onEnd(() => scheduleOnRN(onSettle));
    const tap = Gesture.Tap()
      .enabled(!disabled)
      .maxDistance(INTENT_DISTANCE)
      .onStart(slideTo)
      .onEnd(() => scheduleOnRN(onSettle));
    return Gesture.Race(drag, tap);
  }, [disabled, min, max, onSlide, onSettle, position, travel]);

  const follow = useAnimatedStyle(() => ({
    transform: [
      { translateX: rescale(clamp(position.get(), min, max), { min, max }, { min: 0, max: travel.get() }) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        onLayout={({ nativeEvent }) => travel.set(Math.max(1, nativeEvent.layout.width - THUMB))}
        style={[styles.area, disabled && styles.disabled]}
      >
        <View style={styles.rail}>
          <Animated.View style={[styles.filled, follow]} />
        </View>
        <Animated.View style={[styles.thumb, follow]} />
      </View>
    </GestureDetector>
  );
});

const useStyles = themedStyles((colors) => ({
  area: { height: size.target, justifyContent: 'center' },
  rail: {
    height: RAIL,
    marginHorizontal: THUMB / 2,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  filled: { width: '100%', height: RAIL, marginLeft: '-100%', backgroundColor: colors.icon },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    borderWidth: 8,
    borderColor: colors.primary,
    backgroundColor: colors.onPrimary,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
