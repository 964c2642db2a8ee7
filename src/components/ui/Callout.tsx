import { Children, type PropsWithChildren } from 'react';
import { useColors } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface CalloutProps {
  tone?: Tone;
  title?: string;
  body?: string;
}

/** A message that stays on the screen. Its children are the buttons that deal with it. */
export function Callout({ tone = 'info', title, body, children }: PropsWithChildren<CalloutProps>) {
  const { ink, wash, glyph } = TONES[tone];
  const backgroundColor = useColors()[wash];
  return (
    <Row
      role={tone === 'info' ? undefined : 'alert'}
      gap="gap"
      align="flex-start"
      style={{ backgroundColor, borderRadius: radius.tile, padding: space.gap }}
    >
      <Icon glyph={glyph} color={ink} />
      <Column gap="xs" fill>
        {title ? (
          <Text variant="cardTitle" color={ink}>
            {title}
          </Text>
        ) : null}
        {body ? <Text>{body}</Text> : null}
        {Children.toArray(children).length > 0 && (
          <Row wrap style={{ marginTop: space.xs }}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}
