#pragma once
struct Ticker {
  void attach_ms(uint32_t interval, void (*callback)()) {
    bench::everyMillisecond = [=] {
      if (millis() % interval == 0) callback();
    };
  }
};
