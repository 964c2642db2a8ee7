#pragma once
#include "secrets.h"
enum mbedtls_md_type_t { MBEDTLS_MD_SHA256 };
struct mbedtls_md_info_t;
inline const mbedtls_md_info_t *mbedtls_md_info_from_type(mbedtls_md_type_t) { return nullptr; }
inline void mbedtls_md_hmac(const mbedtls_md_info_t *, const unsigned char *key, size_t keySize,
                            const unsigned char *text, size_t textSize, unsigned char *digest) {
  hmacSha256(key, keySize, text, textSize, digest);
}
