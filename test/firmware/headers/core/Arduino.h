#pragma once
#include <math.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
// The ESP cores bring in these names too, so a sketch that reuses one fails here as it would there.
#include <signal.h>
#include <sys/socket.h>
#include <unistd.h>
#include "bench.h"

#define LOW 0
#define HIGH 1
#define OUTPUT 1
#define SERIAL_TX_BUFFER_SIZE 64
#define constrain(value, low, high) ((value) < (low) ? (low) : (value) > (high) ? (high) : (value))

inline uint32_t millis() { return bench::now; }

inline void note(const char *event, long key, long value) {
  bench::emit(event, {std::to_string(key), std::to_string(value)});
}

inline void pinMode(uint8_t pin, uint8_t mode) { note("mode", pin, mode); }
inline void digitalWrite(uint8_t pin, uint8_t level) { note("duty", pin, level ? 255 : 0); }

#ifdef ESP8266
static long pwmRange = 1023;  // As in core 2.
inline void analogWriteRange(uint32_t range) { pwmRange = range; }
#else
const long pwmRange = 255;
#endif
inline void analogWrite(uint8_t pin, int duty) { note("duty", pin, duty * 255 / pwmRange); }

class String {
 public:
  std::string text;
  String(const char *chars = "") : text(chars) {}
  explicit String(const std::string &bytes) : text(bytes) {}
  explicit String(int number) : text(std::to_string(number)) {}
  explicit String(unsigned number) : text(std::to_string(number)) {}
  String(float number, unsigned decimals) {
    char digits[48];
    snprintf(digits, sizeof(digits), "%.*f", decimals, number);
    text = digits;
  }
  const char *c_str() const { return text.c_str(); }
  unsigned length() const { return text.size(); }
  void reserve(unsigned size) { text.reserve(size); }
  char operator[](unsigned index) const { return text.at(index); }
  bool operator==(const String &other) const { return text == other.text; }
  bool operator!=(const String &other) const { return text != other.text; }
  bool equalsConstantTime(const String &other) const { return *this == other; }
  bool startsWith(const String &start) const { return text.rfind(start.text, 0) == 0; }
  bool endsWith(const String &end) const { return length() >= end.length() && substring(length() - end.length()) == end; }
  String substring(unsigned from, unsigned to = -1) const { return String(text.substr(from, to - from)); }
  void operator+=(const String &more) { text += more.text; }
  void operator+=(char more) { text += more; }
  void trim() {
    text.erase(text.find_last_not_of(" \t\r\n") + 1);
    text.erase(0, text.find_first_not_of(" \t\r\n"));
  }
};

// On an ESP32, a sum that finds no memory is silently empty.
inline String operator+(const String &first, const String &second) {
  return bench::isOutOfMemory ? String() : String(first.text + second.text);
}

static class {
  std::string unread;

 public:
  void begin(unsigned long) {
    bench::on("serial", [this](const bench::Args &args) { unread += args[0]; });
  }
  int available() { return unread.size(); }
  int availableForWrite() { return SERIAL_TX_BUFFER_SIZE - 1; }
  int read() {
    uint8_t next = unread.at(0);
    unread.erase(0, 1);
    return next;
  }
  void print(const String &text) { bench::emit("serial", {text.text}); }
  void println(const String &text) { print(text + "\r\n"); }
} Serial;
