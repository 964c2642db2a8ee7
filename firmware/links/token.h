#ifdef ESP32
#include <esp_random.h>
#include <mbedtls/md.h>
#else
#include <Crypto.h>
#endif
String toHex(const uint8_t *bytes, size_t count) {
  String text;
  for (size_t i = 0; i < count; i++) {
    text += "0123456789abcdef"[bytes[i] / 16];
    text += "0123456789abcdef"[bytes[i] % 16];
  }
  return text;
}

String newNonce() {
  uint8_t bytes[16];
#ifdef ESP32
  esp_fill_random(bytes, sizeof(bytes));
#else
  ESP.random(bytes, sizeof(bytes));
#endif
  return toHex(bytes, sizeof(bytes));
}

// Over WebSocket the app proves that it knows the token, without sending it.
String proofFor(const String &nonce) {
  const uint8_t *key = (const uint8_t *)ACCESS_TOKEN;
  const uint8_t *text = (const uint8_t *)nonce.c_str();
  uint8_t digest[32];
#ifdef ESP32
  const mbedtls_md_info_t *sha256 = mbedtls_md_info_from_type(MBEDTLS_MD_SHA256);
  mbedtls_md_hmac(sha256, key, strlen(ACCESS_TOKEN), text, nonce.length(), digest);
#else
  experimental::crypto::SHA256::hmac(text, nonce.length(), key, strlen(ACCESS_TOKEN), digest, sizeof(digest));
#endif
  return toHex(digest, sizeof(digest));
}

// A String that runs out of memory turns empty, and would then match an empty guess.
bool isAccepted(const String &given, const String &expected) {
  return strlen(ACCESS_TOKEN) > 0 && given != "" && given.equalsConstantTime(expected);
}
