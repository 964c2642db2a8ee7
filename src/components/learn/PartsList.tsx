import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Build } from '@/content/projects';
import { useLocale } from '@/hooks/useLocale';
import { partsOf } from '@/lib/sketch/circuit';
import { size } from '@/theme/theme';
import { leftToRight } from './leftToRight';

export function PartsList(build: Build) {
  const { t, formatNumber } = useLocale();
  return (
    <ListCard>
      {partsOf(build).map(({ name, model, count }) => (
        <Row key={`${name} ${model}`} style={{ minHeight: size.target }}>
          <Column gap="none" align="flex-start" fill>
            <Text>{t(`learn.parts.${name}`)}</Text>
            {model ? (
              <Text variant="monoSmall" color="secondaryText">
                {leftToRight(model)}
              </Text>
            ) : null}
          </Column>
          <Text variant="mono">×{formatNumber(count)}</Text>
        </Row>
      ))}
    </ListCard>
  );
}
