import { Direction } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';

/** A line as it goes to the board. */
export function WireLine({ line }: { line: string }) {
  const styles = useStyles();
  return (
    <Direction direction="ltr" style={styles.chip}>
      <Text variant="mono" style={styles.text}>
        {line}
      </Text>
    </Direction>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  text: { writingDirection: 'ltr' },
}));
