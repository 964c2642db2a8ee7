import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { glyph, icons } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { themedStyles, useColors } from '@/hooks/useTheme';
import type { VoiceState } from '@/lib/voice/voiceSession';
import { motion, radius } from '@/theme/theme';

const DIAL = 158;
const DISH = 130;
const BUTTON = 92;
const TICK = { count: 60, length: 6, width: 1.5 };
const TICK_RADIUS = (DIAL - TICK.length) / 2;
const TICK_GAP = (2 * Math.PI * TICK_RADIUS) / TICK.count - TICK.width;
const QUIET_SCALE = BUTTON / DISH;
const WAVEFORM = glyph('waveform', 'graphic_eq');

interface MicButtonProps extends Pick<VoiceState, 'phase'> {
  disabled: boolean;
  onPress(): void;
}

/** The microphone in its dial. While it listens, the ticks light up and a halo swells with the voice. */
export function MicButton({ phase, disabled, onPress }: MicButtonProps) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { voice } = useApp();
  const isListening = phase === 'listening';
  const isBusy = phase === 'starting' || phase === 'finishing';

  const loudness = useSharedValue(0);
  useEffect(
    () =>
      voice.subscribe(({ level }, before) => {
        if (level !== before.level) loudness.set(withTiming(level, { duration: motion.overlayMs }));
      }),
    [voice, loudness],
  );
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: QUIET_SCALE + (1 - QUIET_SCALE) * loudness.get() }],
  }));

  return (
    <View style={styles.dial}>
      <View aria-hidden style={styles.layer}>
        <Svg width={DIAL} height={DIAL}>
          <Circle
            cx={DIAL / 2}
            cy={DIAL / 2}
            r={TICK_RADIUS}
            fill="none"
            stroke={isListening ? colors.icon : colors.border}
            strokeWidth={TICK.length}
            strokeDasharray={[TICK.width, TICK_GAP]}
          />
          <Circle
            cx={DIAL / 2}
            cy={DIAL / 2}
            r={DISH / 2}
            fill={isListening ? colors.primaryWash : colors.page}
            stroke={colors.divider}
          />
        </Svg>
      </View>
      {isListening && <Animated.View style={[styles.layer, styles.halo, swell]} />}
      <Touchable
        aria-label={t(isListening || isBusy ? 'voice.mic.stop' : 'voice.mic.start')}
        testID="microphone"
        aria-busy={isBusy}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon glyph={isListening ? WAVEFORM : icons.voice} size={40} color="onPrimary" />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dial: { width: DIAL, height: DIAL, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', pointerEvents: 'none' },
  halo: {
    width: DISH,
    height: DISH,
    borderRadius: radius.round,
    backgroundColor: colors.icon,
    opacity: 0.35,
  },
  button: {
    width: BUTTON,
    height: BUTTON,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
