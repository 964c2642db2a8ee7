import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useT } from '@/hooks/useLocale';
import { unpackMessage } from '@/lib/text/message';
import { Segmented, type SegmentedProps } from './Segmented';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { ToggleRow, type ToggleRowProps } from './Toggle';

// The kit's inputs, tied to a field of a form from useSchemaForm or FormSheet.

interface Tie<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormText<Input extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Tie<Input, Output> & TextFieldProps) {
  const t = useT();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const message = error?.message ? unpackMessage(error.message) : undefined;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      error={message && t(message.key, message.params)}
    />
  );
}

/** The two ends of a `rangeSchema` field. */
export function FormRange<Input extends FieldValues, Output>({
  control,
  name,
  of = 'range',
}: Tie<Input, Output> & { of?: 'range' | 'angles' }) {
  const t = useT();
  return (
    <Row gap="gap" align="flex-start">
      {(['min', 'max'] as const).map((end) => (
        <FormText
          key={end}
          control={control}
          name={`${name}.${end}` as FieldPath<Input>}
          kind={of === 'angles' ? 'number' : 'signedNumber'}
          label={t(`common.${of}.${end}`)}
          style={{ flex: 1 }}
        />
      ))}
    </Row>
  );
}

export function FormToggle<Input extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Tie<Input, Output> & Omit<ToggleRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <ToggleRow {...rest} value={Boolean(field.value)} onChange={field.onChange} />;
}

export function FormChoice<Input extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Tie<Input, Output> & Omit<SegmentedProps<string | number>, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" color="secondaryText">
        {rest.label}
      </Text>
      <Segmented {...rest} value={field.value} onChange={field.onChange} />
    </Column>
  );
}
