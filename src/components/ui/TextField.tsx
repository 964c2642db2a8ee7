import { use, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { SchemeContext, themedStyles, useColors } from '@/hooks/useTheme';
import { font, radius, size, space } from '@/theme/theme';
import { Column, Row } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';

const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

const KINDS = {
  text: {},
  // The ASCII keyboard is also the one on which iOS makes no smart quotes or dashes.
  command: { ...VERBATIM, keyboardType: Platform.select({ ios: 'ascii-capable', default: 'default' }) },
  address: { ...VERBATIM, inputMode: 'url' },
  number: { ...VERBATIM, inputMode: 'numeric', enterKeyHint: 'done' },
  // The iPhone's number pad has no minus sign.
  signedNumber: {
    ...VERBATIM,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends TextInputProps {
  /** Read out by screen readers. */
  label: string;
  kind?: keyof typeof KINDS;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The box alone. All but `text` is monospace, left to right, and never corrected by the keyboard. */
export function Input({
  label,
  kind = 'text',
  invalid = false,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const isRtl = useLocale().direction === 'rtl';
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={use(SchemeContext)}
      placeholderTextColor={colors.secondaryText}
      {...KINDS[kind]}
      {...rest}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        kind === 'text' ? { textAlign: isRtl ? 'right' : 'left' } : styles.verbatim,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <Text role="alert" aria-live="polite" variant="caption" color="dangerText">
      {message}
    </Text>
  ) : null;
}

export interface TextFieldProps extends Omit<InputProps, 'invalid' | 'style'> {
  hint?: string;
  error?: string;
  /** Stands beside the box. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A box with its label above it, and its error or hint below. */
export function TextField({ hint, error, accessory, style, ...input }: TextFieldProps) {
  return (
    <Column gap="xs" style={style}>
      <Text aria-hidden variant="label" color="secondaryText">
        {input.label}
      </Text>
      <Row>
        <Input {...input} invalid={Boolean(error)} accessibilityHint={error ?? hint} style={{ flex: 1 }} />
        {accessory}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: font.regular,
    fontSize: 15,
  },
  verbatim: { fontFamily: font.mono, textAlign: 'left', writingDirection: 'ltr' },
  focused: {
    borderColor: colors.icon,
    outlineColor: colors.primaryWash,
    outlineStyle: 'solid',
    outlineWidth: 3,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.dangerWash },
}));
