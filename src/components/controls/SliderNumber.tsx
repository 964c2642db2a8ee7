import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import * as v from 'valibot';
import { Direction } from '@/components/ui/Direction';
import { Row } from '@/components/ui/Stack';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { FieldError, Input } from '@/components/ui/TextField';
import { useHold } from '@/hooks/useHold';
import { useLocale } from '@/hooks/useLocale';
import type { Range } from '@/lib/numbers';
import { integerSchema } from '@/lib/text/fields';
import { unpackMessage, type Message } from '@/lib/text/message';
import { DISABLED_OPACITY, space } from '@/theme/theme';

const NUMBER_WIDTH = 76;

export interface SliderNumberHandle {
  /** Shows a number that a drag is passing, or without one, `value` again. */
  show(passing?: number): void;
}

interface SliderNumberProps {
  ref: Ref<SliderNumberHandle>;
  label: string;
  range: Range;
  value: number;
  disabled: boolean;
  unit?: string;
  /** Stands before the number in its row. */
  leading: ReactNode;
  onEnter(value: number): void;
}

/** A slider's number, which can be typed. It is all that renders during a drag. */
export function SliderNumber({
  ref,
  label,
  range,
  value,
  disabled,
  unit,
  leading,
  onEnter,
}: SliderNumberProps) {
  const { t, formatNumber } = useLocale();
  const [passing, setPassing] = useState<number>();
  const [typed, setTyped] = useState<{ text: string; error?: Message }>();
  // As a hold, a half-typed speed is dropped by Stop, and not sent by the blur that follows it.
  const { begin, lift, isHeld } = useHold({ disabled, onEnd: () => setTyped(undefined) });
  const input = useRef<TextInput>(null);
  const width = NUMBER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  // Android's Back hides the keyboard with no blur, and the abandoned number would be sent by a later one.
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => input.current?.isFocused() && lift());
    return () => hiding.remove();
  }, [lift]);

  useImperativeHandle(
    ref,
    () => ({
      show(next) {
        lift();
        setPassing(next);
      },
    }),
    [lift],
  );

  function type(text: string) {
    begin();
    setTyped({ text });
  }

  function submit() {
    if (!typed || !isHeld()) return;
    const result = v.safeParse(integerSchema(range), typed.text);
    if (result.success) onEnter(result.output);
    else setTyped({ ...typed, error: unpackMessage(result.issues[0].message) });
  }

  return (
    <>
      <Row>
        {leading}
        <Direction direction="ltr" style={styles.withUnit}>
          <Input
            ref={input}
            label={t('controls.exactValue', { name: label })}
            kind={range.min < 0 ? 'signedNumber' : 'number'}
            value={typed?.text ?? formatNumber(passing ?? value)}
            invalid={Boolean(typed?.error)}
            readOnly={disabled}
            aria-disabled={disabled}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={type}
            onBlur={submit}
            style={[styles.number, { width }, disabled && styles.disabled]}
          />
          {unit ? <Text color="secondaryText">{unit}</Text> : null}
        </Direction>
      </Row>
      <FieldError message={typed?.error && t(typed.error.key, typed.error.params)} />
    </>
  );
}

const styles = StyleSheet.create({
  withUnit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  number: { paddingHorizontal: space.xs, textAlign: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
