export { PanelsScreen as default } from '@/components/panels/PanelsScreen';
