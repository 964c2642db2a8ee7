#pragma once
#include "station.h"
static struct : Station {
  void setSleep(bool sleeps) { bench::emit("radioSleep", {sleeps ? "on" : "off"}); }
} WiFi;
