export { ArmScreen as default } from '@/components/arm/ArmScreen';
