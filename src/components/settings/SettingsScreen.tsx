import { useStore } from 'zustand';
import { Version } from '@/components/shell/Version';
import { lineEndingOptions } from '@/components/terminal/lineEndingOptions';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/Toggle';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { THEMES } from '@/store/settings';
import { DeleteAllRow } from './DeleteAllRow';
import { DiagnosticsLogRow } from './DiagnosticsLogRow';
import { LanguageRow } from './LanguageRow';
import { ChoiceRow } from './SettingRows';

export function SettingsScreen() {
  const t = useT();
  const { settings } = useApp();
  const current = useStore(settings);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.appearance')}>
        <ListCard>
          <ChoiceRow
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={current.theme}
            onChange={(theme) => settings.setState({ theme })}
          />
          <LanguageRow />
        </ListCard>
      </Section>
      <Section title={t('settings.sending')}>
        <ListCard>
          <ChoiceRow
            label={t('settings.lineEnding.title')}
            hint={t('settings.lineEnding.hint')}
            options={lineEndingOptions(t)}
            value={current.lineEnding}
            onChange={(lineEnding) => settings.setState({ lineEnding })}
          />
          <ToggleRow
            label={t('settings.haptics.title')}
            hint={t('settings.haptics.hint')}
            value={current.haptics}
            onChange={(haptics) => settings.setState({ haptics })}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.data')}>
        <ListCard>
          <ToggleRow
            label={t('settings.diagnostics.title')}
            hint={t('settings.diagnostics.hint')}
            value={current.diagnostics}
            onChange={(diagnostics) => settings.setState({ diagnostics })}
          />
          {current.diagnostics && <DiagnosticsLogRow />}
          <DeleteAllRow />
        </ListCard>
      </Section>
      <Version />
    </Screen>
  );
}
