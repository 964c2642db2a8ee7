export { LightsScreen as default } from '@/components/lights/LightsScreen';
