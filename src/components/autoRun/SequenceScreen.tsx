import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ControlScreen } from '@/components/controls/ControlScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { newStep, type Sequence, type Step } from '@/lib/run/sequence';
import { stopLinesOf } from '@/lib/run/stopLines';
import { space } from '@/theme/theme';
import { RunningBanner } from './RunningBanner';
import { SequenceSheet } from './SequenceSheet';
import { StepList } from './StepList';
import { StepSheet } from './StepSheet';
import { StopLines } from './StopLines';
import { summarise } from './summarise';
import { useStartSequence } from './useRun';

export function SequenceScreen({ id }: { id?: string }) {
  const sequence = useStore(useApp().sequences, ({ items }) => items.find((item) => item.id === id));
  // One that is deleted here is already on its way back to the list.
  const [isUnknown] = useState(!sequence);
  if (isUnknown) return <Redirect href="/auto-run" />;
  return sequence && <Editor sequence={sequence} />;
}

function Editor({ sequence }: { sequence: Sequence }) {
  const { id, name, steps } = sequence;
  const t = useT();
  const { sequences, bindings } = useApp();
  const isConnected = useIsConnected();
  const overrides = useStore(bindings, (state) => state.overrides);
  const start = useStartSequence();
  const [editing, setEditing] = useState<Step | 'settings'>();
  const [shownIndex, showIndex] = useState(0);
  const stopEditing = () => setEditing(undefined);
  const addStep = () => sequences.checkRoom(id) && setEditing(newStep(steps.at(-1)));
  const deleteSequence = () => {
    router.dismissTo('/auto-run');
    sequences.delete(sequence);
  };

  const footer = (
    <>
      <RunningBanner />
      <ButtonRow>
        <Button icon={icons.add} label={t('autoRun.addStep')} onPress={addStep} />
        <Button
          kind="primary"
          icon={icons.play}
          label={t('autoRun.run')}
          disabled={!isConnected || steps.length === 0}
          onPress={() => start(sequence)}
        />
      </ButtonRow>
    </>
  );
  return (
    <ControlScreen
      title={name}
      actions={
        <IconButton icon={icons.delete} label={t('common.deleteNamed', { name })} onPress={deleteSequence} />
      }
      footer={footer}
    >
      <ListCard>
        <LinkRow
          icon={icons.settings}
          title={t('autoRun.settings')}
          subtitle={summarise(sequence, t)}
          onPress={() => setEditing('settings')}
        />
        <View style={{ paddingVertical: space.sm }}>
          <StopLines lines={stopLinesOf(sequence, overrides)} />
        </View>
      </ListCard>
      {steps.length === 0 ? (
        <EmptyState
          icon={icons.autoRun}
          title={t('autoRun.noSteps.title')}
          body={t('autoRun.noSteps.body')}
        />
      ) : (
        <StepList sequence={sequence} shownIndex={shownIndex} onShowIndex={showIndex} onEdit={setEditing} />
      )}
      {editing === 'settings' ? (
        <SequenceSheet title={t('autoRun.settings')} sequence={sequence} onClose={stopEditing} />
      ) : (
        editing && <StepSheet sequence={sequence} step={editing} onPlaced={showIndex} onClose={stopEditing} />
      )}
    </ControlScreen>
  );
}
