import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** An SF Symbol for iPhone, and a Material Symbol for everywhere else. */
export function glyph(ios: SFSymbol, material: AndroidSymbol) {
  return { ios, android: material, web: material };
}

export type Glyph = ReturnType<typeof glyph>;

export const icons = {
  add: glyph('plus', 'add'),
  remove: glyph('minus', 'remove'),
  close: glyph('xmark', 'close'),
  check: glyph('checkmark', 'check'),
  edit: glyph('pencil', 'edit'),
  delete: glyph('trash', 'delete'),
  copy: glyph('doc.on.doc', 'content_copy'),
  back: glyph('chevron.left', 'chevron_left'),
  next: glyph('chevron.right', 'chevron_right'),
  expand: glyph('chevron.down', 'keyboard_arrow_down'),
  drag: glyph('line.3.horizontal', 'drag_handle'),
  play: glyph('play', 'play_arrow'),
  pause: glyph('pause', 'pause'),
  retry: glyph('arrow.clockwise', 'refresh'),
  send: glyph('paperplane', 'send'),
  show: glyph('eye', 'visibility'),
  hide: glyph('eye.slash', 'visibility_off'),
  info: glyph('info.circle', 'info'),
  success: glyph('checkmark.circle', 'check_circle'),
  warning: glyph('exclamationmark.triangle', 'warning'),
  power: glyph('power', 'power_settings_new'),
  up: glyph('arrow.up', 'arrow_upward'),
  down: glyph('arrow.down', 'arrow_downward'),
  left: glyph('arrow.left', 'arrow_back'),
  right: glyph('arrow.right', 'arrow_forward'),
  commands: glyph('slider.horizontal.3', 'tune'),
  code: glyph('chevron.left.forwardslash.chevron.right', 'code'),
  bluetooth: glyph('antenna.radiowaves.left.and.right', 'bluetooth'),
  wifi: glyph('wifi', 'wifi'),
  car: glyph('car', 'directions_car'),
  switches: glyph('switch.2', 'toggle_on'),
  lights: glyph('lightbulb', 'lightbulb'),
  motor: glyph('speedometer', 'speed'),
  arm: glyph('point.3.connected.trianglepath.dotted', 'precision_manufacturing'),
  gamepad: glyph('gamecontroller', 'sports_esports'),
  voice: glyph('mic', 'mic'),
  readings: glyph('chart.xyaxis.line', 'monitoring'),
  panels: glyph('square.grid.2x2', 'dashboard_customize'),
  autoRun: glyph('list.number', 'playlist_play'),
  terminal: glyph('terminal', 'terminal'),
  learn: glyph('graduationcap', 'school'),
  devices: glyph('cpu', 'memory'),
  settings: glyph('gearshape', 'settings'),
  faq: glyph('questionmark.circle', 'help'),
};
