export { GamepadScreen as default } from '@/components/gamepad/GamepadScreen';
