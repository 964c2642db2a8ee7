// The stand-ins in this folder also compile for a real Uno, where they have no test to talk to.
#pragma once
#include <Arduino.h>
#ifdef __AVR__
inline void note(const char *, long, long) {}
inline float measure(const char *) { return analogRead(A0); }
#else
inline float measure(const char *quantity) { return std::stof(bench::ask("measure", {quantity})); }
#endif
