import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Build } from '@/content/projects';
import { useT } from '@/hooks/useLocale';
import { stepsOf } from '@/lib/sketch/steps';
import { space } from '@/theme/theme';
import { LevelBadge } from './LevelBadge';
import { Picture } from './Picture';

export function StepsPage(build: Build) {
  const t = useT();
  return (
    <Section title={t('learn.tabs.steps')} action={<LevelBadge project={build.project} />}>
      <ListCard>
        {stepsOf(build).map(({ picture, sentences }, index) => (
          <Row key={picture} gap="card" align="flex-start" style={{ paddingVertical: space.gap }}>
            <Picture name={picture} />
            <Column gap="xs" fill>
              <Text role="heading" aria-level={3} variant="cardTitle">
                {t('learn.steps.number', { number: index + 1 })}
              </Text>
              <Column>
                {sentences.map(({ key, params }, position) => (
                  <Text key={position} selectable>
                    {t(key, params)}
                  </Text>
                ))}
              </Column>
            </Column>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
