export { MotorScreen as default } from '@/components/motor/MotorScreen';
