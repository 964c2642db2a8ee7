import { useLocalSearchParams } from 'expo-router';
import { SequenceScreen } from '@/components/autoRun/SequenceScreen';

export default function SequenceRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <SequenceScreen id={id} />;
}
