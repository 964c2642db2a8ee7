import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardHeader, ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FAQ_TOPICS, type FaqTopic } from '@/content/faq';
import { useT } from '@/hooks/useLocale';
import { space } from '@/theme/theme';

/** `open` names the topic whose answer shows from the start. */
export function FaqScreen({ open }: { open?: string }) {
  const t = useT();
  return (
    <Screen title={t('faq.title')}>
      <ListCard>
        {FAQ_TOPICS.map((topic) => (
          <Question key={topic} topic={topic} startsOpen={topic === open} />
        ))}
      </ListCard>
    </Screen>
  );
}

function Question({ topic, startsOpen }: { topic: FaqTopic; startsOpen: boolean }) {
  const t = useT();
  const [isOpen, setOpen] = useState(startsOpen);
  const paragraphs = t(`faq.${topic}.answer`).split('\n');
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.question}>
        <CardHeader title={t(`faq.${topic}.question`)}>
          <View style={isOpen && styles.flipped}>
            <Icon glyph={icons.expand} color={isOpen ? 'icon' : 'secondaryText'} />
          </View>
        </CardHeader>
      </Touchable>
      {isOpen && (
        <Column testID="faq-answer" style={styles.answer}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: space.gap },
  flipped: { transform: [{ rotate: '180deg' }] },
  answer: { paddingBottom: space.gap },
});
