import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { glyph, icons } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { useT } from '@/hooks/useLocale';
import type { VoicePhrase } from '@/lib/voice/phrase';
import { space } from '@/theme/theme';
import { CommandChip } from './CommandChip';

const SPEECH_BUBBLE = glyph('text.bubble', 'chat');

interface PhraseListProps {
  onAdd(): void;
  onEdit(phrase: VoicePhrase): void;
}

export function PhraseList({ onAdd, onEdit }: PhraseListProps) {
  const t = useT();
  const { voice, notices } = useApp();
  const phrases = useStore(voice, (state) => state.phrases);
  const drawn = useFirstScreenful(phrases);
  const add = { icon: icons.add, label: t('voice.phrases.add'), onPress: onAdd };
  const remove = ({ id, phrase }: VoicePhrase) => notices.showDeleted(phrase, voice.remove(id));

  if (phrases.length === 0) {
    return (
      <EmptyState
        icon={SPEECH_BUBBLE}
        title={t('voice.phrases.emptyTitle')}
        body={t('voice.phrases.emptyBody')}
      >
        <Button kind="primary" {...add} />
      </EmptyState>
    );
  }
  return (
    <Section title={t('voice.phrases.title')} action={<Button {...add} />}>
      <ListCard>
        {drawn.map((item) => (
          <Row key={item.id} gap="xs">
            <Touchable
              testID="phrase"
              aria-label={t('common.editNamed', { name: item.phrase })}
              accessibilityHint={item.command}
              onPress={() => onEdit(item)}
              style={styles.phrase}
            >
              <Row>
                <Text style={styles.fill}>{item.phrase}</Text>
                <CommandChip command={item.command} />
              </Row>
            </Touchable>
            <IconButton
              icon={icons.delete}
              label={t('common.deleteNamed', { name: item.phrase })}
              onPress={() => remove(item)}
              style={styles.delete}
            />
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  phrase: { flex: 1, paddingVertical: space.xs },
  fill: { flex: 1 },
  delete: { marginEnd: -space.gap },
});
