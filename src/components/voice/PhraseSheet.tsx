import { useState } from 'react';
import { CommandField } from '@/components/controls/CommandField';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { distinctPhraseSchema, type VoicePhrase } from '@/lib/voice/phrase';

/** Edits a phrase. One without a command is new. */
export function PhraseSheet({ phrase, onClose }: { phrase: VoicePhrase; onClose(): void }) {
  const { t, language } = useLocale();
  const { voice } = useApp();
  const [schema] = useState(() => {
    const others = voice.getState().phrases.filter(({ id }) => id !== phrase.id);
    return distinctPhraseSchema(others, language);
  });
  const form = useSchemaForm(schema, phrase);
  return (
    <FormSheet
      title={t(phrase.command ? 'voice.phrases.edit' : 'voice.phrases.add')}
      form={form}
      onSave={voice.put}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="phrase"
        label={t('voice.form.phrase')}
        hint={t('voice.form.phraseHint')}
        autoCapitalize="none"
      />
      <CommandField form={form} name="command" label={t('voice.form.command')} />
    </FormSheet>
  );
}
