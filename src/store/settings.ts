import * as v from 'valibot';
import type { Vault } from './vault';

export const THEMES = ['system', 'light', 'dark'] as const;

const schema = v.object({
  theme: v.picklist(THEMES),
  /** `system`, or a language code. */
  language: v.string(),
  lineEnding: v.picklist(['none', 'lf', 'crlf']),
  haptics: v.boolean(),
  diagnostics: v.boolean(),
});

export type Settings = v.InferOutput<typeof schema>;

export function openSettings(vault: Vault) {
  return vault.open({
    name: 'settings',
    version: 1,
    schema,
    defaults: { theme: 'system', language: 'system', lineEnding: 'lf', haptics: true, diagnostics: false },
  });
}

export type SettingsStore = Awaited<ReturnType<typeof openSettings>>;
