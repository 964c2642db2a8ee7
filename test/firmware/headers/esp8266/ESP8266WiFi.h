#pragma once
#include "station.h"
enum WiFiSleepType_t { WIFI_NONE_SLEEP, WIFI_MODEM_SLEEP };
static struct : Station {
  void setSleepMode(WiFiSleepType_t type) { bench::emit("radioSleep", {type == WIFI_NONE_SLEEP ? "off" : "on"}); }
} WiFi;

struct WiFiClient {
  static void setDefaultNoDelay(bool noDelay) { bench::emit("nagle", {noDelay ? "off" : "on"}); }
};
