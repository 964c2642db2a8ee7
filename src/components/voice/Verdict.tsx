import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useApp } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import type { Match } from '@/lib/voice/match';
import type { VoicePhrase } from '@/lib/voice/phrase';
import { radius, space } from '@/theme/theme';
import { CommandChip } from './CommandChip';
import { useAnnouncement } from './useAnnouncement';

const DELIVERY_TONES = { sending: 'info', sent: 'success', unsent: 'danger' } as const;
const DELIVERIES = { written: 'sent', failed: 'unsent', cancelled: 'unsent' } as const;

/** What came of the last utterance. It is felt and spoken too, since the eyes are on the project. */
export function Verdict({ match, onAddPhrase }: { match: Match; onAddPhrase(): void }) {
  const t = useT();
  const haptic = useHaptics();
  const delivery = useStore(useApp().voice, ({ outcome }) => (outcome ? DELIVERIES[outcome] : 'sending'));
  const verdict = match.kind === 'matched' ? delivery : match.kind;
  const title = t(`voice.verdict.${verdict}`);
  useAnnouncement(verdict === 'sending' ? undefined : title);
  useEffect(() => {
    if (verdict !== 'sending') haptic(verdict === 'sent' ? 'success' : 'warning');
  }, [verdict, haptic]);

  const quote = ({ phrase }: VoicePhrase) => t('voice.quoted', { phrase });
  return (
    <View testID="verdict">
      {match.kind === 'matched' && (
        <Delivery
          title={title}
          tone={DELIVERY_TONES[delivery]}
          phrase={quote(match.phrase)}
          command={match.phrase.command}
        />
      )}
      {match.kind === 'noMatch' && (
        <Callout tone="warning" title={title}>
          <Button icon={icons.add} label={t('voice.verdict.addHeard')} onPress={onAddPhrase} />
        </Callout>
      )}
      {match.kind === 'conflict' && (
        <Callout
          tone="warning"
          title={title}
          body={t('voice.verdict.conflictHint', { phrases: match.phrases.map(quote).join(' + ') })}
        />
      )}
    </View>
  );
}

interface DeliveryProps extends Omit<VoicePhrase, 'id'> {
  title: string;
  tone: keyof typeof TONES;
}

function Delivery({ title, tone, phrase, command }: DeliveryProps) {
  const { glyph, ink, wash } = TONES[tone];
  const colors = useColors();
  return (
    <Row gap="gap" style={{ padding: space.gap, borderRadius: radius.tile, backgroundColor: colors[wash] }}>
      <Icon glyph={glyph} color={ink} />
      <Column gap="none" fill>
        <Text variant="cardTitle" color={ink}>
          {title}
        </Text>
        <Text variant="caption">{phrase}</Text>
      </Column>
      <CommandChip command={command} />
    </Row>
  );
}
