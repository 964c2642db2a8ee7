import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { size, space } from '@/theme/theme';
import { IconButton } from './Button';
import { icons } from './icons';
import { ScrollRefContext } from './scrollRef';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  /** Takes the place of the back button. */
  leading?: ReactNode;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Under the top bar, or inside it where the screen is wide. */
  status?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** The content fills the screen and does not scroll: for pads, and for lists that scroll themselves. */
  fixed?: boolean;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen: safe areas, top bar, scrolling and the keyboard. */
export function Screen({
  title,
  leading,
  actions,
  status,
  footer,
  fixed,
  children,
}: PropsWithChildren<ScreenProps>) {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowShape();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const lane = [styles.lane, { maxWidth: isShort || fixed ? undefined : size.content }];
  const bottom = { paddingBottom: insets.bottom + (isShort ? space.sm : space.md) };
  const content = [lane, styles.content, footer ? undefined : bottom];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View role="banner" style={lane}>
        <Row gap="xs" style={styles.topBar}>
          {leading ?? (
            <IconButton
              icon={icons.back}
              color="text"
              label={t('common.goBack')}
              onPress={goBack}
              style={styles.back}
            />
          )}
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.fill}>
            {title}
          </Text>
          {isWide && status ? <View style={styles.statusInBar}>{status}</View> : null}
          {actions}
        </Row>
        {!isWide && status ? <View style={styles.statusBelow}>{status}</View> : null}
      </View>
      <View role="main" style={styles.fill}>
        {fixed ? (
          <View style={[content, styles.fill]}>{children}</View>
        ) : (
          <Animated.ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={content}
          >
            <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
          </Animated.ScrollView>
        )}
        {footer ? (
          <View style={styles.footer}>
            <Column style={[lane, bottom]}>{footer}</Column>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  lane: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
  topBar: { minHeight: size.topBar, paddingVertical: space.xs },
  back: { marginStart: -space.gap },
  statusInBar: { width: '50%', maxWidth: 400 },
  statusBelow: { paddingBottom: space.sm },
  content: { gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
  footer: { paddingTop: space.gap, borderTopWidth: 1, borderColor: colors.divider },
}));
