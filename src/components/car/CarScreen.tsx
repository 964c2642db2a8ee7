import { StyleSheet, type ViewStyle } from 'react-native';
import { HoldPad } from '@/components/controls/HoldPad';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { StopButton } from '@/components/controls/StopButton';
import { HEADING_ICONS, useSteering, type Heading } from '@/components/controls/useSteering';
import { Direction } from '@/components/ui/Direction';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useWindowShape } from '@/hooks/useLayout';
import { radius, space } from '@/theme/theme';
import { SpeedCard } from './SpeedCard';

const OUTER_RADIUS = 56;

export function CarScreen() {
  const { isLandscape } = useWindowShape();
  const steering = useSteering('car');

  const pad = (heading: Heading, shape?: ViewStyle) => {
    const props = steering.pad(heading);
    return (
      <HoldPad {...props} style={[styles.fill, shape]}>
        <Icon glyph={HEADING_ICONS[heading]} size={44} />
        <Text variant="cardTitle" centered>
          {props.label}
        </Text>
      </HoldPad>
    );
  };

  // Held in both hands, the left thumb drives and the right one steers.
  const forTwoThumbs = (
    <Direction direction="ltr" style={styles.wide}>
      <Column gap="gap" style={styles.throttle}>
        {pad('forward', styles.nose)}
        {pad('back', styles.tail)}
      </Column>
      <Column gap="gap" style={styles.helm}>
        <SpeedCard />
        <Row gap="gap" align="stretch" fill>
          <StopButton {...steering.stop} style={styles.stop} />
          {pad('left')}
          {pad('right')}
        </Row>
      </Column>
    </Direction>
  );
  const forOneThumb = (
    <Column gap="md" fill style={styles.tall}>
      <SpeedCard />
      <Direction direction="ltr" style={styles.cross}>
        {pad('forward', styles.nose)}
        <Row gap="gap" align="stretch" fill>
          {pad('left')}
          <StopButton {...steering.stop} style={styles.stop} />
          {pad('right')}
        </Row>
        {pad('back', styles.tail)}
      </Direction>
    </Column>
  );

  return (
    <ReadyControlScreen control="car" fixed>
      <Column fill align="center" justify="center">
        {isLandscape ? forTwoThumbs : forOneThumb}
      </Column>
    </ReadyControlScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  cross: { flex: 1, gap: space.gap },
  wide: { flex: 1, flexDirection: 'row', gap: space.md, width: '100%', maxWidth: 920, maxHeight: 440 },
  tall: { width: '100%', maxWidth: 560, maxHeight: 820 },
  throttle: { flex: 1 },
  helm: { flex: 2.2 },
  nose: { borderTopLeftRadius: OUTER_RADIUS, borderTopRightRadius: OUTER_RADIUS },
  tail: { borderBottomLeftRadius: OUTER_RADIUS, borderBottomRightRadius: OUTER_RADIUS },
  stop: {
    flex: 0.85,
    aspectRatio: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    flexDirection: 'column',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
