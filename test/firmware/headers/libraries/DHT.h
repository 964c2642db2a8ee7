#pragma once
#include "parts.h"
static const uint8_t DHT22 = 22;
class DHT {
  uint8_t pin;

 public:
  DHT(uint8_t pin, uint8_t) : pin(pin) {}
  void begin() { note("mode", pin, 0); }
  float readTemperature() { return measure("temp"); }
  float readHumidity() { return measure("hum"); }
};
