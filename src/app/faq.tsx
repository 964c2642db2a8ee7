import { useLocalSearchParams } from 'expo-router';
import { FaqScreen } from '@/components/faq/FaqScreen';

export default function FaqRoute() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  return <FaqScreen key={open} open={open} />;
}
