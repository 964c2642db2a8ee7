import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { FormText } from '@/components/ui/FormFields';
import { glyph, icons } from '@/components/ui/icons';
import { ToggleRow } from '@/components/ui/Toggle';
import { useCopy } from '@/hooks/useCopy';
import { useT } from '@/hooks/useLocale';
import { RANDOM_TOKEN_BYTES, type WifiDetails } from '@/lib/sketch/wifiDetails';

const DICE = glyph('dice', 'casino');

// Not getRandomBytes, which can fall back to Math.random in a development build.
const randomToken = () => bytesToHex(getRandomValues(new Uint8Array(RANDOM_TOKEN_BYTES)));

interface WifiDetailsCardProps {
  form: UseFormReturn<WifiDetails, unknown, WifiDetails>;
  showsSecrets: boolean;
  onShowSecrets(shows: boolean): void;
}

export function WifiDetailsCard({ form, showsSecrets, onShowSecrets }: WifiDetailsCardProps) {
  const t = useT();
  const copy = useCopy();
  const { control } = form;
  const token = useWatch({ control, name: 'token' }).trim();
  return (
    <Card>
      <CardHeader icon={icons.wifi} title={t('learn.code.wifiTitle')} subtitle={t('learn.code.wifiHint')} />
      <FormText
        control={control}
        name="network"
        kind="command"
        keyboardType="default"
        label={t('learn.code.network')}
        hint={t('learn.code.networkHint')}
      />
      <FormText
        control={control}
        name="password"
        kind="command"
        secureTextEntry={!showsSecrets}
        label={t('learn.code.password')}
      />
      <FormText
        control={control}
        name="token"
        kind="command"
        secureTextEntry={!showsSecrets}
        label={t('devices.form.token')}
        hint={t('learn.code.tokenHint')}
        accessory={
          <IconButton
            kind="outline"
            icon={icons.copy}
            label={t('learn.code.copyToken')}
            disabled={token === ''}
            onPress={() => copy(token)}
          />
        }
      />
      {/* Only while empty: a stray tap must not replace a token that is already on a board. */}
      {token === '' && (
        <Button
          icon={DICE}
          label={t('learn.code.makeToken')}
          onPress={() => form.setValue('token', randomToken(), { shouldValidate: true })}
        />
      )}
      <ToggleRow label={t('learn.code.showSecrets')} value={showsSecrets} onChange={onShowSecrets} />
    </Card>
  );
}
