export { AutoRunScreen as default } from '@/components/autoRun/AutoRunScreen';
