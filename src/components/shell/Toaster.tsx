import { useEffect, useRef } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import type { Notice } from '@/store/notices';
import { motion, radius, size, space } from '@/theme/theme';

const BRIEF_MS = 2500;
const LONG_MS = 6000;
/** Clears a screen's footer, where Stop buttons live. */
const FOOTER_CLEARANCE = 80;

export function Toaster() {
  const notice = useStore(useApp().notices, ({ latest }) => latest);
  const container = useRef<ToastContainer>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const toasts = container.current;
    if (!notice || !toasts) return;
    const id: string = toasts.show(<Toast notice={notice} onDone={() => toasts.hide(id)} />, {
      duration: notice.undo || notice.tone === 'danger' ? LONG_MS : BRIEF_MS,
    });
    // The library adds a toast on the next frame, and cannot hide it sooner.
    return () => void requestAnimationFrame(() => setTimeout(() => toasts.hide(id)));
  }, [notice]);

  // The library lays a band across the screen that would swallow a touch meant for a pad or for Stop.
  const touches = notice?.undo ? layer.touchable : layer.untouchable;
  const inert = Platform.OS === 'web' ? { inert: !notice?.undo } : {};

  return (
    // The library keeps clear of the keyboard on iOS alone.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[StyleSheet.absoluteFill, touches]}
    >
      <View {...inert} style={[layer.fill, touches]}>
        <ToastContainer
          ref={container}
          offsetBottom={insets.bottom + FOOTER_CLEARANCE}
          animationDuration={motion.overlayMs}
          swipeEnabled={false}
          renderToast={({ message }) => <>{message}</>}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

function Toast({ notice, onDone }: { notice: Notice; onDone(): void }) {
  const t = useT();
  const styles = useStyles();
  const { tone, key, params, detail, undo } = notice;
  const text = t(key, params);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const undoAndHide = () => {
    undo?.();
    onDone();
  };

  return (
    <Row testID="toast" role="status" gap="gap" style={styles.toast}>
      <Icon glyph={TONES[tone].glyph} color={TONES[tone].ink} />
      <Column gap="none" style={styles.words}>
        <Text>{text}</Text>
        {detail && (
          <Text variant="caption" color="secondaryText">
            {t(detail.key, detail.params)}
          </Text>
        )}
      </Column>
      {undo && <Button kind="plain" label={t('common.undo')} onPress={undoAndHide} />}
    </Row>
  );
}

const layer = StyleSheet.create({
  fill: { flex: 1 },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: '92%',
    minHeight: size.target,
    marginTop: space.xs,
    paddingHorizontal: space.card,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1, paddingVertical: space.gap },
}));
