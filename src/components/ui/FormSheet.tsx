import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useT } from '@/hooks/useLocale';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DiscardButtons } from './DiscardGuard';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Returning `false` keeps the sheet open, with what was typed. */
  onSave(values: Output): unknown;
  onClose(): void;
  /** Stands beside Save, in the place of Cancel. */
  secondaryAction?: ReactNode;
  /** What that action led to, kept in view above the buttons. */
  outcome?: ReactNode;
}

/** A sheet that saves a form, and asks before it throws typed text away. */
export function FormSheet<Input extends FieldValues, Output>(
  props: PropsWithChildren<FormSheetProps<Input, Output>>,
) {
  const { title, form, onSave, onClose, secondaryAction, outcome, children } = props;
  const t = useT();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isAsking, setAsking] = useState(false);
  const askToClose = () => (isDirty ? setAsking(true) : onClose());
  const save = form.handleSubmit(async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });

  const footer = isAsking ? (
    <>
      <Text role="alert" variant="cardTitle">
        {t('common.discard.title')}
      </Text>
      <DiscardButtons onKeep={() => setAsking(false)} onDiscard={onClose} />
    </>
  ) : (
    <>
      {outcome}
      <ButtonRow>
        {secondaryAction ?? <Button label={t('common.cancel')} onPress={askToClose} />}
        <Button label={t('common.save')} kind="primary" busy={isSubmitting} onPress={() => void save()} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} onClose={askToClose} footer={footer}>
      {children}
    </Sheet>
  );
}
