import { useT } from '@/hooks/useLocale';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  kind?: 'danger' | 'primary';
  onConfirm(): void;
  /** Called after either answer. */
  onClose(): void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const t = useT();
  const confirm = () => {
    onConfirm();
    onClose();
  };
  const footer = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button label={confirmLabel} kind={kind} onPress={confirm} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{body}</Text>
    </Sheet>
  );
}
