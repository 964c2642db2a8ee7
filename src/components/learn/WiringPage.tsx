import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Build } from '@/content/projects';
import { useT } from '@/hooks/useLocale';
import { space } from '@/theme/theme';
import { PartsList } from './PartsList';
import { PinTable } from './PinTable';
import { WiringDiagram } from './WiringDiagram';

/** The parts stand beside the diagram where both fit, and under it elsewhere. */
export function WiringPage(build: Build) {
  const t = useT();
  return (
    <>
      <Row gap="md" align="flex-start" wrap>
        <Card style={{ flexGrow: 3, flexShrink: 1, flexBasis: 340, paddingHorizontal: space.sm }}>
          <WiringDiagram {...build} />
          <Text variant="caption" color="secondaryText" centered>
            {t('learn.wiring.legend')}
          </Text>
        </Card>
        <View testID="parts-list" style={{ flexGrow: 1, flexBasis: 240 }}>
          <Section title={t('learn.wiring.parts')}>
            <PartsList {...build} />
          </Section>
        </View>
      </Row>
      <Section title={t('learn.wiring.pinTable')}>
        <PinTable {...build} />
      </Section>
    </>
  );
}
