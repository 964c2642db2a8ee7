import { DeadEnd } from '@/components/shell/DeadEnd';

export default function NotFoundRoute() {
  return <DeadEnd reason="notFound" />;
}
