import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '@/hooks/useApp';
import { useWindowShape } from '@/hooks/useLayout';
import { useLocale, useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import type { Notice } from '@/store/notices';
import { motion, radius, size, space } from '@/theme/theme';
import { IconButton } from './Button';
import { Callout } from './Callout';
import { Direction } from './Direction';
import { icons } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

const CoverContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);

/** An overlay that is open while it is rendered. A second one goes inside the first: iOS refuses a sibling. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { t, direction } = useLocale();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowShape();
  const [isCovered, setCovered] = useState(false);
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: motion.overlayMs })), [shown]);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const grow = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ scale: interpolate(shown.get(), [0, 1], [motion.pressScale, 1]) }],
  }));
  const place = {
    justifyContent: isWide ? 'center' : 'flex-end',
    paddingTop: insets.top + space.sm,
    paddingBottom: insets.bottom + space.sm,
    paddingHorizontal: Math.max(insets.left, insets.right, space.sm),
  } as const;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Direction direction={direction} style={[styles.fill, place]}>
            <Animated.View style={[styles.sheet, grow]} onAccessibilityEscape={onClose}>
              <Row style={styles.header}>
                <Text role="heading" aria-level={2} variant="section" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon={icons.close} label={t('common.close')} onPress={onClose} />
              </Row>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <CoverContext value={setCovered}>{children}</CoverContext>
              </ScrollView>
              <FailureWhileOpen />
              {footer ? <Column style={styles.footer}>{footer}</Column> : null}
            </Animated.View>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          </Direction>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A modal covers the toasts, so a failure is repeated inside it. */
function FailureWhileOpen() {
  const t = useT();
  const styles = useStyles();
  const { notices } = useApp();
  const [notice, setNotice] = useState<Notice>();
  useEffect(() => notices.subscribe(({ latest }) => setNotice(latest)), [notices]);
  if (notice?.tone !== 'danger') return null;
  const { key, params, detail } = notice;
  return (
    <View style={styles.content}>
      <Callout tone="danger" title={t(key, params)} body={detail && t(detail.key, detail.params)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sheet,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  header: { paddingStart: space.md, paddingEnd: space.xs, paddingVertical: space.xs },
  content: { gap: space.card, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md },
  footer: { padding: space.gap, paddingHorizontal: space.md, borderTopWidth: 1, borderColor: colors.divider },
}));
