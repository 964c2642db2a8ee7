import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Column gap="gap">
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="section" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
