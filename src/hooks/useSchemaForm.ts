import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/** A form whose rules are a schema's. Its submit handler gets the schema's output. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: GenericSchema<Input, Output>,
  values: NoInfer<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues: values as DefaultValues<Input>,
  });
}
