#pragma once
#include "secrets.h"
static struct {
  void random(uint8_t *bytes, size_t count) { fillRandom(bytes, count); }
} ESP;

namespace experimental {
namespace crypto {
struct SHA256 {
  static void hmac(const void *text, size_t textSize, const void *key, size_t keySize, void *digest, size_t) {
    hmacSha256(key, keySize, text, textSize, digest);
  }
};
}  // namespace crypto
}  // namespace experimental
