import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { LANGUAGES } from '@/i18n/languages';
import { radius, space } from '@/theme/theme';
import { SheetRow } from './SettingRows';

export function LanguageRow() {
  const t = useT();
  const styles = useStyles();
  const { settings } = useApp();
  const setting = useStore(settings, ({ language }) => language);
  const [isOpen, setOpen] = useState(false);
  const system = { code: 'system', name: t('settings.systemLanguage') };
  const options = [system, ...Object.entries(LANGUAGES).map(([code, { name }]) => ({ code, name }))];
  const chosen = options.find(({ code }) => code === setting) ?? system;

  function choose(language: string) {
    settings.setState({ language });
    setOpen(false);
  }

  return (
    <>
      <SheetRow label={t('settings.language')} value={chosen.name} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.language')}>
            {options.map(({ code, name }) => {
              const isChosen = code === chosen.code;
              return (
                <Touchable
                  key={code}
                  role="radio"
                  aria-checked={isChosen}
                  onPress={() => choose(code)}
                  style={[styles.option, isChosen && styles.chosen]}
                >
                  <Text color={isChosen ? 'primaryText' : 'text'}>{name}</Text>
                  {isChosen && <Icon glyph={icons.check} color="primaryText" />}
                </Touchable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.icon, backgroundColor: colors.primaryWash },
}));
