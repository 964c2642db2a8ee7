import { memo } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Direction } from '@/components/ui/Direction';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/theme';

/** Splitting on this leaves the comments at the odd places. */
const COMMENT = /((?:^| {2})\/\/ .*)/m;

// One view per paragraph, since a phone cannot draw a single text that is many screens high.
const Paragraph = memo(function Paragraph({ code }: { code: string }) {
  return (
    <Text selectable variant="monoSmall" style={{ writingDirection: 'ltr' }}>
      {code.split(COMMENT).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} variant="monoSmall" color="successText">
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
});

export function CodeListing({ code }: { code: string }) {
  return (
    <Direction direction="ltr">
      <Card style={{ padding: 0, overflow: 'hidden' }}>
        <ScrollView horizontal tabIndex={0} testID="sketch">
          <Column gap="md" style={{ padding: space.card }}>
            {code
              .trimEnd()
              .split('\n\n')
              .map((paragraph, index) => (
                <Paragraph key={index} code={paragraph} />
              ))}
          </Column>
        </ScrollView>
      </Card>
    </Direction>
  );
}
