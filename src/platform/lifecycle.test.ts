import { expect, it, vi } from 'vitest';
import { lifecycle } from './lifecycle';

const android = vi.hoisted(() => ({}));
vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { addEventListener: (name, listener) => (android[name] = listener) },
}));

it('on Android, the shade and the background make the app inactive, and its own sheets do not', () => {
  const heard = [];
  lifecycle.onActiveChange((isActive) => heard.push(isActive));

  const takeBack = lifecycle.lendFocus();
  android.blur();
  expect(heard).toEqual([]);
  android.change('background');
  android.change('active');
  takeBack();
  android.blur();
  expect(heard).toEqual([false, true, false]);
});
