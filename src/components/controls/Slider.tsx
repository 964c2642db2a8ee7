import { useEffect, useReducer, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Direction } from '@/components/ui/Direction';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { Titled } from '@/components/ui/Titled';
import { useHaptics } from '@/hooks/useHaptics';
import { useHold } from '@/hooks/useHold';
import { useLocale } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { themedStyles } from '@/hooks/useTheme';
import { clamp, type Range } from '@/lib/numbers';
import { space } from '@/theme/theme';
import { sliderAccess } from './access/access';
import { GestureButton } from './GestureButton';
import { SliderNumber, type SliderNumberHandle } from './SliderNumber';
import { SliderTrack } from './SliderTrack';

interface SliderProps {
  label: string;
  range: Range;
  /** Where it stands when no finger is on it. */
  value: number;
  /** Every whole number that it passes. Send from here, and set no state: a drag calls it each frame. */
  onChange?(value: number): void;
  /** Where it came to rest. Store the value from here. */
  onSettle(value: number): void;
  disabled?: boolean;
  unit?: string;
  /** Stands under the label. */
  hint?: string;
  /** Stands beside the label. */
  accessory?: ReactNode;
  /** Is kept at the thumb's value on the UI thread, for a drawing that follows it. */
  position?: SharedValue<number>;
}

/** A whole number that can be dragged, stepped or typed. Its children stand above the track. */
export function Slider(props: PropsWithChildren<SliderProps>) {
  const {
    label,
    range,
    value,
    onChange,
    onSettle,
    disabled = false,
    unit,
    hint,
    accessory,
    children,
  } = props;
  const { t, formatNumber } = useLocale();
  const styles = useStyles();
  const haptic = useHaptics();
  const ownPosition = useSharedValue(value);
  const position = props.position ?? ownPosition;
  const followsFinger = useSharedValue(false);
  const number = useRef<SliderNumberHandle>(null);
  const latest = useRef(value);
  const [settledCount, countSettling] = useReducer((count: number) => count + 1, 0);

  const pass = useStableCallback((next: number) => {
    onChange?.(next);
    latest.current = next;
    number.current?.show(next);
  });
  const settle = useStableCallback(() => {
    onSettle(latest.current);
    number.current?.show();
    countSettling();
    haptic('tick');
  });
  const { begin, lift, isHeld } = useHold({ disabled, onEnd: settle });
  const slide = useStableCallback((next: number) => {
    if (isHeld()) pass(next);
  });
  const jumpTo = useStableCallback((next: number) => {
    if (disabled) return;
    pass(clamp(next, range.min, range.max));
    settle();
  });
  const stepBy = useStableCallback((amount: number) => jumpTo(latest.current + amount));

  // Also after each settling, since the owner may have kept its value as it was.
  useEffect(() => {
    if (isHeld()) return;
    latest.current = value;
    followsFinger.set(false);
    position.set(value);
  }, [value, settledCount, isHeld, position, followsFinger]);

  const grab = useStableCallback(() => {
    begin();
    // The effect above may have run while word of this grab was on its way from the UI thread.
    followsFinger.set(true);
  });

  const stepButton = (way: 'decrease' | 'increase') => (
    <GestureButton
      actsOn="lift"
      label={t(`controls.${way}`, { name: label })}
      disabled={disabled}
      onPress={() => stepBy(way === 'increase' ? 1 : -1)}
      style={styles.step}
    >
      <Icon glyph={way === 'increase' ? icons.add : icons.remove} size={22} color="text" />
    </GestureButton>
  );
  const leading = (
    <>
      <Titled fill variant="cardTitle" title={label} hint={hint} />
      {accessory}
    </>
  );

  return (
    <Column gap="xs">
      <SliderNumber ref={number} {...{ label, range, value, disabled, unit, leading }} onEnter={jumpTo} />
      {children}
      <Direction direction="ltr" style={styles.trackRow}>
        {stepButton('decrease')}
        <View
          {...sliderAccess({ range, stepBy })}
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={formatNumber(value) + (unit ?? '')}
          style={styles.fill}
        >
          <SliderTrack
            {...{ position, followsFinger, disabled }}
            min={range.min}
            max={range.max}
            onGrab={grab}
            onSlide={slide}
            onLift={lift}
          />
        </View>
        {stepButton('increase')}
      </Direction>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  step: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  trackRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
