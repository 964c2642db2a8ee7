import { Direction } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';

export function CommandChip({ command }: { command: string }) {
  const styles = useStyles();
  return (
    <Direction direction="ltr" style={styles.chip}>
      <Text variant="mono" color="primaryText" numberOfLines={2} centered>
        {command}
      </Text>
    </Direction>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minWidth: space.xl,
    maxWidth: '45%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
