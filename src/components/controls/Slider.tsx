import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import * as v from 'valibot';
import { IconButton } from '@/components/ui/Button';
import { Direction } from '@/components/ui/Direction';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FieldError, Input } from '@/components/ui/TextField';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocale } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { clamp, type Range } from '@/lib/numbers';
import { integerSchema } from '@/lib/text/fields';
import { unpackMessage, type Message } from '@/lib/text/message';
import { DISABLED_OPACITY, space } from '@/theme/theme';
import { SliderTrack } from './SliderTrack';

/** A screen reader's swipe crosses the range in about this many steps. */
const SPOKEN_STEPS = 20;

interface SliderProps {
  label: string;
  range: Range;
  /** Where it stands when no finger is on it. */
  value: number;
  /** Every whole number that it passes. Send from here, and set no state: a drag calls it each frame. */
  onChange(value: number): void;
  /** Where it came to rest. Store the value from here. */
  onSettle(value: number): void;
  disabled?: boolean;
  unit?: string;
  /** Stands beside the label. */
  accessory?: ReactNode;
}

/** A whole number that can be dragged, stepped or typed. */
export function Slider({
  label,
  range,
  value,
  onChange,
  onSettle,
  disabled = false,
  unit,
  accessory,
}: SliderProps) {
  const { min, max } = range;
  const { t, formatNumber } = useLocale();
  const haptic = useHaptics();
  const position = useSharedValue(value);
  const latest = useRef(value);
  const [sliding, setSliding] = useState<number>();
  const [typed, setTyped] = useState<{ text: string; error?: Message }>();
  const shown = sliding ?? value;
  const isSliding = sliding !== undefined;

  useEffect(() => {
    if (isSliding) return;
    latest.current = value;
    position.set(value);
  }, [value, isSliding, position]);

  const slide = useStableCallback((next: number) => {
    onChange(next);
    latest.current = next;
    setSliding(next);
    setTyped(undefined);
  });
  const settle = useStableCallback(() => {
    onSettle(latest.current);
    setSliding(undefined);
    haptic('tick');
  });
  const jumpTo = (next: number) => {
    if (disabled) return;
    slide(clamp(next, min, max));
    settle();
  };
  const submit = () => {
    if (!typed) return;
    const result = v.safeParse(integerSchema(range), typed.text);
    if (result.success) jumpTo(result.output);
    else setTyped({ ...typed, error: unpackMessage(result.issues[0].message) });
  };
  const spokenStep = Math.ceil((max - min) / SPOKEN_STEPS);

  return (
    <Column gap="xs">
      <Row>
        <Text variant="cardTitle" style={styles.fill}>
          {label}
        </Text>
        {accessory}
        <Input
          label={t('controls.exactValue', { name: label })}
          kind={min < 0 ? 'signedNumber' : 'number'}
          value={typed?.text ?? formatNumber(shown)}
          invalid={Boolean(typed?.error)}
          readOnly={disabled}
          aria-disabled={disabled}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={(text) => setTyped({ text })}
          onBlur={submit}
          style={[styles.number, disabled && styles.disabled]}
        />
        {unit ? <Text color="secondaryText">{unit}</Text> : null}
      </Row>
      <FieldError message={typed?.error && t(typed.error.key, typed.error.params)} />
      <Direction direction="ltr" style={styles.trackRow}>
        <IconButton
          kind="outline"
          icon={icons.remove}
          label={t('controls.decrease', { name: label })}
          disabled={disabled}
          onPress={() => jumpTo(shown - 1)}
        />
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown}
          aria-valuetext={formatNumber(shown) + (unit ?? '')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            jumpTo(shown + (nativeEvent.actionName === 'increment' ? spokenStep : -spokenStep))
          }
          style={styles.fill}
        >
          <SliderTrack
            position={position}
            min={min}
            max={max}
            disabled={disabled}
            onSlide={slide}
            onSettle={settle}
          />
        </View>
        <IconButton
          kind="outline"
          icon={icons.add}
          label={t('controls.increase', { name: label })}
          disabled={disabled}
          onPress={() => jumpTo(shown + 1)}
        />
      </Direction>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  number: { width: 76, paddingHorizontal: space.xs, textAlign: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  trackRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
