export { CarScreen as default } from '@/components/car/CarScreen';
