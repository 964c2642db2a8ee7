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
  /** Turns false when a drag is ended with the finger still down. */
  followsFinger: SharedValue<boolean>;
  min: number;
  max: number;
  disabled: boolean;
  onGrab(): void;
  onSlide(value: number): void;
  onLift(): void;
}

export const SliderTrack = memo(function SliderTrack(props: SliderTrackProps) {
  const { position, followsFinger, min, max, disabled, onGrab, onSlide, onLift } = props;
  const styles = useStyles();
  const travel = useSharedValue(0);

  const gesture = useMemo(() => {
    const valueAt = (x: number) => {
      'worklet';
      return Math.round(clamp(rescale(x - THUMB / 2, { min: 0, max: travel.get() }, { min, max }), min, max));
    };
    const slideTo = (value: number) => {
      'worklet';
      scheduleOnRN(onSlide, value);
      position.set(value);
    };
    const grab = ({ x }: { x: number }) => {
      'worklet';
      scheduleOnRN(onGrab);
      followsFinger.set(true);
      slideTo(valueAt(x));
    };
    const drag = Gesture.Pan()
      .enabled(!disabled)
      .activeOffsetX([-INTENT_DISTANCE, INTENT_DISTANCE])
      .failOffsetY([-INTENT_DISTANCE, INTENT_DISTANCE])
      .onStart(grab)
      .onUpdate(({ x }) => {
        if (followsFinger.get() && valueAt(x) !== position.get()) slideTo(valueAt(x));
      })
      .onEnd(() => scheduleOnRN(onLift));
    const tap = Gesture.Tap()
      .enabled(!disabled)
      .maxDistance(INTENT_DISTANCE)
      .onStart(grab)
      .onEnd(() => scheduleOnRN(onLift));
    return Gesture.Race(drag, tap);
  }, [disabled, min, max, onGrab, onSlide, onLift, position, followsFinger, travel]);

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
