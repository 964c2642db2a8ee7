#pragma once
#include "parts.h"
class Servo {
  int pin = -1;

 public:
  void attach(int to) { pin = to; }
  void write(int angle) { note("angle", pin, angle); }
};
