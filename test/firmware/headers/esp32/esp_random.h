#pragma once
#include "secrets.h"
inline void esp_fill_random(void *bytes, size_t count) { fillRandom(bytes, count); }
