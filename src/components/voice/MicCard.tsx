import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { glyph } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocale } from '@/hooks/useLocale';
import { LANGUAGES } from '@/i18n/languages';
import { isBlocking } from '@/lib/voice/voiceSession';
import { MicButton } from './MicButton';
import { Verdict } from './Verdict';
import { VoiceProblem } from './VoiceProblem';

const PLACE_ICONS = { onDevice: glyph('lock', 'lock'), online: glyph('cloud', 'cloud') };

export function MicCard({ onAddPhrase }: { onAddPhrase(heard: string): void }) {
  const locale = useLocale();
  const { t, language } = locale;
  const haptic = useHaptics();
  const { voice } = useApp();
  const isConnected = useIsConnected();
  const phase = useStore(voice, (state) => state.phase);
  const transcript = useStore(voice, (state) => state.transcript);
  const match = useStore(voice, (state) => state.match);
  const isBlocked = useStore(voice, ({ problem }) => isBlocking(problem));
  const place = useStore(
    voice,
    ({ recogniser }) => recogniser && (recogniser.isOnDevice ? 'onDevice' : 'online'),
  );

  function toggle() {
    haptic('press');
    if (phase === 'idle') void voice.session.start(locale);
    else voice.session.finish();
  }

  function prompt() {
    if (isBlocked) return t('voice.prompt.blocked');
    if (!isConnected) return t('voice.prompt.offline');
    return t(
      phase === 'listening' || phase === 'finishing' ? 'voice.prompt.listening' : 'voice.prompt.ready',
    );
  }

  return (
    <Card>
      <Row gap="xs" justify="center" style={styles.place}>
        {place && (
          <>
            <Icon glyph={PLACE_ICONS[place]} size={14} color="secondaryText" />
            <Text variant="caption" color="secondaryText" style={styles.shrink}>
              {t(`voice.place.${place}`, { language: LANGUAGES[language].name })}
            </Text>
          </>
        )}
      </Row>
      <MicButton phase={phase} disabled={isBlocked || !isConnected} onPress={toggle} />
      <Column justify="center" style={styles.words}>
        {transcript ? (
          <Text testID="transcript" variant="title" color={match ? 'text' : 'primaryText'} centered>
            {transcript}
          </Text>
        ) : (
          <Text color="secondaryText" centered>
            {prompt()}
          </Text>
        )}
      </Column>
      {match && <Verdict match={match} onAddPhrase={() => onAddPhrase(transcript)} />}
      <VoiceProblem />
    </Card>
  );
}

// Both keep their room while empty, so that the microphone stays under the finger.
const styles = StyleSheet.create({
  place: { minHeight: 17 },
  words: { minHeight: 30 },
  shrink: { flexShrink: 1 },
});
