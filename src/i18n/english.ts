/** English is the source language: its files give every text its key. */
export interface English {
  arm: typeof import('./locales/en/arm.json');
  autoRun: typeof import('./locales/en/autoRun.json');
  car: typeof import('./locales/en/car.json');
  commands: typeof import('./locales/en/commands.json');
  common: typeof import('./locales/en/common.json');
  controls: typeof import('./locales/en/controls.json');
  devices: typeof import('./locales/en/devices.json');
  faq: typeof import('./locales/en/faq.json');
  gamepad: typeof import('./locales/en/gamepad.json');
  home: typeof import('./locales/en/home.json');
  learn: typeof import('./locales/en/learn.json');
  lights: typeof import('./locales/en/lights.json');
  link: typeof import('./locales/en/link.json');
  motor: typeof import('./locales/en/motor.json');
  panels: typeof import('./locales/en/panels.json');
  readings: typeof import('./locales/en/readings.json');
  settings: typeof import('./locales/en/settings.json');
  storage: typeof import('./locales/en/storage.json');
  switches: typeof import('./locales/en/switches.json');
  terminal: typeof import('./locales/en/terminal.json');
  validation: typeof import('./locales/en/validation.json');
  voice: typeof import('./locales/en/voice.json');
}
