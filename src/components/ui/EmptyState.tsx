import type { PropsWithChildren } from 'react';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  body?: string;
}

/** Says what will be here. Its children are the way to get started. */
export function EmptyState({ icon, title, body, children }: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <Column align="center" gap="gap" style={styles.box}>
      <Icon glyph={icon} size={32} />
      <Text variant="cardTitle" centered>
        {title}
      </Text>
      {body ? (
        <Text color="secondaryText" centered>
          {body}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    paddingVertical: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
