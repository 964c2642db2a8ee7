import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';

export function DeleteAllRow() {
  const t = useT();
  const colors = useColors();
  const { deleteAllData, notices } = useApp();
  const [isAsking, setAsking] = useState(false);
  const [isDeleting, setDeleting] = useState(false);

  function ask() {
    // A toast takes a moment to fade, and its Undo must be out of reach by the time the data is gone.
    notices.setState({ latest: undefined });
    setAsking(true);
  }

  async function deleteAll() {
    setDeleting(true);
    await deleteAllData().then(
      () => notices.show({ tone: 'success', key: 'settings.deleteAll.done' }),
      () => notices.show({ tone: 'danger', key: 'settings.deleteAll.failed' }),
    );
    setDeleting(false);
  }

  return (
    <>
      <Touchable aria-busy={isDeleting} disabled={isDeleting} onPress={ask}>
        <Row>
          <Text color="dangerText" style={{ flex: 1 }}>
            {t('settings.deleteAll.title')}
          </Text>
          {isDeleting ? (
            <ActivityIndicator aria-hidden color={colors.dangerText} />
          ) : (
            <Icon glyph={icons.delete} color="dangerText" />
          )}
        </Row>
      </Touchable>
      {isAsking && (
        <ConfirmSheet
          title={t('settings.deleteAll.question')}
          body={t('settings.deleteAll.body')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void deleteAll()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
