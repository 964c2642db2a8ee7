import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/theme';

/** Pads and sticks keep every touch that lands on them, so the label and rim are what scrolls the panel. */
export function WidgetCard({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Card testID="widget" style={styles.card}>
      <Text variant="cardTitle" centered>
        {label}
      </Text>
      <Column gap="none" justify="center" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, padding: space.gap },
  body: { flexGrow: 1, minHeight: 64 },
});
