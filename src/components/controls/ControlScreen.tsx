import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ConnectionChip } from '@/components/link/ConnectionChip';
import { ConnectionProblem } from '@/components/link/LinkProblem';
import { Button } from '@/components/ui/Button';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';

interface ControlScreenProps extends Omit<ScreenProps, 'status'> {
  /** Nothing on it works without a board, so a failure may lie over it and leave its layout alone. */
  onlySends?: boolean;
}

/** A screen that sends: it shows the connection, the last line sent, and why the link failed. */
export function ControlScreen({ onlySends, children, ...screen }: PropsWithChildren<ControlScreenProps>) {
  const styles = useStyles();
  const status = (
    <Row align="stretch">
      <View style={styles.chip}>
        <ConnectionChip />
      </View>
      <LastSent />
    </Row>
  );
  return (
    <Screen {...screen} status={status}>
      {onlySends ? (
        <View style={styles.overlay}>
          <ConnectionProblem />
        </View>
      ) : (
        <ConnectionProblem />
      )}
      {children}
    </Screen>
  );
}

function LastSent() {
  const t = useT();
  const styles = useStyles();
  const { terminal, connection } = useApp();
  const line = useStore(terminal, ({ lastSent }) => lastSent);
  const isIdle = useStore(connection, ({ status }) => status.state === 'idle');

  if (isIdle) {
    const connect = () => router.push({ pathname: '/devices', params: { next: 'back' } });
    return <Button kind="primary" label={t('link.connect')} onPress={connect} style={styles.connect} />;
  }
  return (
    <Column accessible gap="none" justify="center" style={styles.lastSent}>
      <Text variant="caption" color="secondaryText">
        {t('controls.lastSent')}
      </Text>
      <Text
        testID="last-sent"
        variant="monoSmall"
        numberOfLines={1}
        color={line ? 'primaryText' : 'secondaryText'}
      >
        {line || '–'}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: { flex: 1 },
  connect: { minWidth: '42%', maxWidth: '55%', borderRadius: radius.field },
  lastSent: {
    width: '42%',
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  overlay: {
    position: 'absolute',
    zIndex: 1,
    top: space.sm,
    start: space.md,
    end: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
}));
