import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Step } from '@/lib/run/sequence';
import { space } from '@/theme/theme';

interface StepLineProps {
  step: Step;
  index: number;
  numberOfLines?: number;
}

/** A step's number, command and wait. */
export function StepLine({ step, index, numberOfLines }: StepLineProps) {
  const { t, formatNumber } = useLocale();
  return (
    <Row>
      <Text variant="monoSmall" color="secondaryText" style={{ minWidth: space.lg }}>
        {formatNumber(index + 1)}
      </Text>
      <Text variant="mono" numberOfLines={numberOfLines} style={{ flexShrink: 1, writingDirection: 'ltr' }}>
        {step.command}
      </Text>
      <Row justify="flex-end" style={{ flexGrow: 1 }}>
        <Text variant="monoSmall" color="secondaryText">
          {t('autoRun.milliseconds', { ms: step.waitMs })}
        </Text>
      </Row>
    </Row>
  );
}
