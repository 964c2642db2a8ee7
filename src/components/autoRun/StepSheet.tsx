import * as v from 'valibot';
import { CommandField } from '@/components/controls/CommandField';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { icons } from '@/components/ui/icons';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { MIN_WAIT_MS } from '@/lib/run/schedule';
import { stepSchema, type Sequence, type Step } from '@/lib/run/sequence';
import { integerSchema } from '@/lib/text/fields';

interface StepSheetProps {
  sequence: Sequence;
  /** One of the sequence's, or one to add. */
  step: Step;
  onPlaced(index: number): void;
  onClose(): void;
}

export function StepSheet({ sequence: { id, steps }, step, onPlaced, onClose }: StepSheetProps) {
  const t = useT();
  const { sequences } = useApp();
  const number = steps.findIndex((other) => other.id === step.id) + 1;
  const isNew = number === 0;
  const last = steps.length + (isNew ? 1 : 0);
  const schema = v.object({ ...stepSchema.entries, position: integerSchema({ min: 1, max: last }) });
  const form = useSchemaForm(schema, { ...step, position: isNew ? last : number });

  function save({ position, ...edited }: v.InferOutput<typeof schema>) {
    sequences.placeStep(id, edited, position - 1);
    onPlaced(position - 1);
  }
  function deleteStep() {
    sequences.deleteStep(id, step);
    onClose();
  }

  return (
    <FormSheet
      title={isNew ? t('autoRun.addStep') : t('autoRun.stepNumber', { number })}
      form={form}
      onSave={save}
      onClose={onClose}
      secondaryAction={
        isNew ? undefined : <Button icon={icons.delete} label={t('common.delete')} onPress={deleteStep} />
      }
    >
      <CommandField form={form} name="command" label={t('autoRun.command')} />
      <FormText
        control={form.control}
        name="waitMs"
        kind="number"
        label={t('autoRun.wait')}
        hint={t('autoRun.waitHint', { min: MIN_WAIT_MS })}
      />
      {last > 1 && (
        <FormText control={form.control} name="position" kind="number" label={t('autoRun.position')} />
      )}
    </FormSheet>
  );
}
