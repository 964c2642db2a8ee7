import { useLocalSearchParams } from 'expo-router';
import { DevicesScreen } from '@/components/devices/DevicesScreen';

export default function DevicesRoute() {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <DevicesScreen next={next} />;
}
