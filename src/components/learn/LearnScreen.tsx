import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { READY_CONTROLS, type ReadyControl } from '@/lib/controls/readyControls';
import { LevelBadge } from './LevelBadge';
import { Picture } from './Picture';

function ProjectCard({ project }: { project: ReadyControl }) {
  const t = useT();
  const { isWide } = useWindowShape();
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/project', params: { id: project } })}
      style={{ flexGrow: 1, flexBasis: isWide ? '45%' : '100%' }}
    >
      <Card style={{ flexGrow: 1, flexDirection: 'row' }}>
        <Picture name={project} />
        <Column gap="xs" fill>
          <Text variant="cardTitle">{t(`learn.projects.${project}.title`)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`learn.projects.${project}.summary`)}
          </Text>
          <Row wrap>
            <LevelBadge project={project} />
            <Text variant="caption" color="secondaryText">
              {t(`${project}.title`)}
            </Text>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

export function LearnScreen() {
  const t = useT();
  return (
    <Screen title={t('learn.title')}>
      <Text color="secondaryText">{t('learn.intro')}</Text>
      <Row gap="gap" align="stretch" wrap>
        {READY_CONTROLS.map((project) => (
          <ProjectCard key={project} project={project} />
        ))}
      </Row>
    </Screen>
  );
}
