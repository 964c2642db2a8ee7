import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/lib/services';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { radio } from './radio';
import { secrets } from './secrets';
import { systemSettings } from './systemSettings';

export const platformServices: Services = {
  storage: AsyncStorage,
  secrets,
  radio,
  network,
  haptics,
  lifecycle,
  systemSettings,
};
