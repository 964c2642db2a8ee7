#pragma once
// Node answers both, so the app's proof is checked against a second implementation.
inline void fillRandom(void *bytes, size_t count) {
  bench::ask("random", {std::to_string(count)}).copy((char *)bytes, count);
}

inline void hmacSha256(const void *key, size_t keySize, const void *text, size_t textSize, void *digest) {
  bench::Args args = {std::string((const char *)key, keySize), std::string((const char *)text, textSize)};
  bench::ask("hmac", args).copy((char *)digest, 32);
}
