import { useWatch, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { commandSchema } from '@/lib/wire/command';

interface CommandFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

/** A command in a form, with a button that sends it as it now stands. */
export function CommandField<Input extends FieldValues, Output>({
  form,
  name,
  ...field
}: CommandFieldProps<Input, Output>) {
  const t = useT();
  const { link } = useApp();
  const isConnected = useIsConnected();
  const typed = useWatch({ control: form.control, name });

  function tryIt() {
    const command = v.safeParse(commandSchema, typed);
    if (command.success) void link.command(command.output);
    else void form.trigger(name);
  }

  const tryButton = (
    <Button
      label={t('commands.try')}
      aria-label={t('commands.tryNamed', { name: field.label })}
      disabled={!isConnected}
      onPress={tryIt}
    />
  );
  return <FormText {...field} control={form.control} name={name} kind="command" accessory={tryButton} />;
}
