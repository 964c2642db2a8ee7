import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Card, IconSquare } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { glyph, icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ToggleTrack } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import type { SwitchItem } from '@/lib/switches/switch';
import { isShownOn } from '@/store/switches';
import { space } from '@/theme/theme';

const REPORTS = {
  confirmed: { icon: icons.success, ink: 'successText' },
  unconfirmed: { icon: glyph('clock', 'schedule'), ink: 'secondaryText' },
} as const;

export const SwitchRow = memo(function SwitchRow({ item, style }: { item: SwitchItem; style: ViewStyle }) {
  const t = useT();
  const haptic = useHaptics();
  const { switches } = useApp();
  const isConnected = useIsConnected();
  const isOn = useStore(switches, (state) => isShownOn(state, item));
  const report = useStore(switches, ({ confirmedIds }) => {
    if (!item.readingKey) return undefined;
    return confirmedIds.includes(item.id) && isOn === item.state ? 'confirmed' : 'unconfirmed';
  });

  function toggle() {
    void switches.toggle(item);
    haptic('press');
  }

  return (
    <View style={style}>
      <Touchable
        role="switch"
        aria-label={item.label}
        aria-checked={isOn}
        accessibilityHint={report && t(`switches.${report}`)}
        disabled={!isConnected}
        onPress={toggle}
        style={{ flexGrow: 1 }}
      >
        <Card selected={isOn} style={{ flexGrow: 1, flexDirection: 'row', alignItems: 'center' }}>
          <IconSquare glyph={icons.power} active={isOn} />
          <Column gap="none" fill>
            <Text variant="cardTitle">{item.label}</Text>
            <Row gap="none" wrap style={{ columnGap: space.sm }}>
              <Text variant="monoSmall" color={isOn ? 'primaryText' : 'secondaryText'}>
                {t(isOn ? 'switches.on' : 'switches.off')}
              </Text>
              {report && (
                <Row gap="xs" style={{ flexShrink: 1 }}>
                  <Icon glyph={REPORTS[report].icon} size={14} color={REPORTS[report].ink} />
                  <Text variant="caption" color={REPORTS[report].ink} style={{ flexShrink: 1 }}>
                    {t(`switches.${report}`)}
                  </Text>
                </Row>
              )}
            </Row>
          </Column>
          <ToggleTrack value={isOn} />
        </Card>
      </Touchable>
    </View>
  );
});
