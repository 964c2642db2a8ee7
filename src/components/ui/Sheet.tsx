import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '@/hooks/useApp';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useWindowShape } from '@/hooks/useLayout';
import { useLocale, useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import type { Notice } from '@/store/notices';
import { motion, radius, size, space } from '@/theme/theme';
import { IconButton } from './Button';
import { Callout } from './Callout';
import { Direction } from './Direction';
import { icons } from './icons';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

/** A card above the screen, which is open for as long as it is rendered. One inside another opens above it. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { t, direction } = useLocale();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowShape();
  const isTyping = useKeyboardShown();
  // A phone on its side has room above the keyboard for the field alone.
  const isCramped = isShort && isTyping;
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
    paddingBottom: (isTyping ? 0 : insets.bottom) + space.sm,
    paddingHorizontal: Math.max(insets.left, insets.right, space.sm),
  } as const;

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Direction direction={direction} style={[styles.fill, place]}>
          <Animated.View style={[styles.sheet, grow]} onAccessibilityEscape={onClose}>
            <Row style={[styles.header, isCramped && styles.hidden]}>
              <Text role="heading" aria-level={2} variant="section" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={icons.close} label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            <FailureWhileOpen />
            {footer ? <Column style={[styles.footer, isCramped && styles.hidden]}>{footer}</Column> : null}
          </Animated.View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </Direction>
      </KeyboardAvoidingView>
    </Overlay>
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
  hidden: { display: 'none' },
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
