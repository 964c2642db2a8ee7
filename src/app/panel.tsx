import { useLocalSearchParams } from 'expo-router';
import { PanelScreen } from '@/components/panels/PanelScreen';

export default function PanelRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <PanelScreen key={id} id={id} />;
}
