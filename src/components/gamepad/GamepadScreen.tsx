import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { IconButton } from '@/components/ui/Button';
import { Direction } from '@/components/ui/Direction';
import { glyph } from '@/components/ui/icons';
import { endEveryHold } from '@/hooks/useHold';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { GamepadLayout } from './GamepadLayout';
import { StickSettingsSheet } from './StickSettingsSheet';

const STICK_ICON = glyph('l.joystick', 'joystick');

export function GamepadScreen() {
  const t = useT();
  const { width, height, onLayout } = useMeasuredSize();
  const [isTuning, setTuning] = useState(false);
  const tune = () => {
    endEveryHold();
    setTuning(true);
  };
  return (
    <ReadyControlScreen
      control="gamepad"
      fixed
      actions={<IconButton icon={STICK_ICON} label={t('gamepad.feel')} onPress={tune} />}
    >
      <Direction direction="ltr" onLayout={onLayout} style={styles.fill}>
        {width > 0 && <GamepadLayout width={width} height={height} />}
      </Direction>
      {isTuning && <StickSettingsSheet onClose={() => setTuning(false)} />}
    </ReadyControlScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
