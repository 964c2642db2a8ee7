import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { DeadEnd } from './DeadEnd';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { link } = useApp();
  useEffect(() => link.letGo('crashed'), [link]);
  return (
    <DeadEnd reason="crash" onLeave={retry}>
      <Text selectable variant="monoSmall" color="secondaryText" centered>
        {error.message}
      </Text>
    </DeadEnd>
  );
}
