import { memo, useDeferredValue, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { FlatList, View, type NativeScrollEvent } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Direction } from '@/components/ui/Direction';
import { icons } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useLocale, useT } from '@/hooks/useLocale';
import { useStoreWhileShown } from '@/hooks/useStoreWhileShown';
import { themedStyles } from '@/hooks/useTheme';
import type { TerminalLine } from '@/lib/terminal/log';
import { radius, space } from '@/theme/theme';
import { LineText } from './LineText';

/** More than the tallest screen holds. Older lines are drawn once the reader scrolls up. */
const FOLLOWED_LINES = 80;
/** A reader this near the end is still following. */
const END_ZONE = 8;

export interface LogHandle {
  follow(): void;
  /** What the reader can scroll through, which the log itself may have rolled past. */
  lines: readonly TerminalLine[];
}

/** Follows new lines until the reader scrolls up, and from then on holds the lines that it had. */
export function Log({ ref }: { ref: Ref<LogHandle> }) {
  const t = useT();
  const styles = useStyles();
  const list = useRef<FlatList>(null);
  const { lines: newest } = useStoreWhileShown(useApp().terminal);
  const [held, setHeld] = useState<TerminalLine[]>();
  const lines = held ?? newest;
  const showsAll = useDeferredValue(held) === lines;
  const missed = (newest.at(-1)?.id ?? 0) - (lines.at(-1)?.id ?? 0);

  function follow() {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setHeld(undefined);
  }
  useImperativeHandle(ref, () => ({ follow, lines }));
  const noteScroll = ({ contentOffset }: NativeScrollEvent) =>
    setHeld(contentOffset.y > END_ZONE ? lines : undefined);

  // An inverted list keeps its place from the end, through new lines, older ones and the keyboard. The lines
  // are one cell of it, so that they stay oldest first for screen readers and for selecting text.
  return (
    <View style={styles.log}>
      <Direction direction="ltr" style={styles.fill}>
        <FlatList
          ref={list}
          testID="terminal-log"
          tabIndex={0}
          inverted
          data={[showsAll ? lines : lines.slice(-FOLLOWED_LINES)]}
          renderItem={({ item }) => <Rows lines={item} />}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
          contentContainerStyle={styles.content}
        />
      </Direction>
      {held && (
        <Button
          kind="primary"
          icon={icons.down}
          label={missed > 0 ? t('terminal.newLines', { count: missed }) : t('terminal.toEnd')}
          onPress={follow}
          style={styles.toEnd}
        />
      )}
    </View>
  );
}

const Rows = memo(function Rows({ lines }: { lines: readonly TerminalLine[] }) {
  return (
    <View>
      {lines.map((line) => (
        <LogRow key={line.id} line={line} />
      ))}
    </View>
  );
});

const LogRow = memo(function LogRow({ line: { at, dir, text } }: { line: TerminalLine }) {
  const { t, formatTime } = useLocale();
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, dir === 'tx' && styles.sent]}>
      <Text variant="monoSmall" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {formatTime(at)}
      </Text>
      <Text
        variant="monoSmall"
        color={dir === 'tx' ? 'primaryText' : 'successText'}
        maxFontSizeMultiplier={1.2}
      >
        {t(`terminal.${dir}`)}
      </Text>
      <LineText testID={`terminal-${dir}`} line={text} style={styles.fill} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  log: {
    flex: 1,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  fill: { flex: 1, minWidth: 0 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: 2,
  },
  sent: { backgroundColor: colors.primaryWash },
  toEnd: { position: 'absolute', bottom: space.gap, alignSelf: 'center', borderRadius: radius.round },
}));
