import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowShape } from '@/hooks/useLayout';
import { Column } from './Stack';

/** `first` stands above the children, or beside them where the screen is wide. Turning remounts neither. */
export function TwoPanes({ first, children }: PropsWithChildren<{ first: ReactNode }>) {
  const { isWide } = useWindowShape();
  return (
    <Column gap="md" style={isWide && { flexDirection: 'row' }}>
      <Column gap="md" fill={isWide}>
        {first}
      </Column>
      <Column gap="md" fill={isWide}>
        {children}
      </Column>
    </Column>
  );
}
