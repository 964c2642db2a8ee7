#pragma once
#include "parts.h"
#define NEO_GRB 82
#define NEO_KHZ800 0
class Adafruit_NeoPixel {
  uint32_t pixels[30] = {};
  uint16_t count;
  int16_t pin;
  uint8_t brightness = 255;

 public:
  Adafruit_NeoPixel(uint16_t count, int16_t pin, uint16_t) : count(count), pin(pin) {}
  static uint32_t Color(uint8_t r, uint8_t g, uint8_t b) { return r * 65536UL + g * 256UL + b; }
  // The hue itself, marked by a bit that no colour has.
  static uint32_t ColorHSV(uint16_t hue) { return 0x1000000UL + hue; }
  void begin() { pinMode(pin, OUTPUT); }
  void setBrightness(uint8_t level) { brightness = level; }
  void setPixelColor(uint16_t led, uint32_t colour) { pixels[led] = colour; }
  void show() {
    note("brightness", pin, brightness);
    for (uint16_t led = 0; led < count; led++) note("pixel", led, pixels[led]);
  }
};
