export { RunScreen as default } from '@/components/autoRun/RunScreen';
