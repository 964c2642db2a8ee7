#pragma once
enum WiFiMode { WIFI_STA };
enum wl_status_t { WL_CONNECTED, WL_DISCONNECTED };

struct IPAddress {
  uint8_t host;
  operator uint32_t() const { return 0x000200c0 | uint32_t(host) << 24; }
  String toString() const { return "192.0.2." + String(host); }
};

// Joins only when asked to, as a real one does once it has given up on a network.
class Station {
  bool networkIsUp = true;
  bool isJoined = false;

 public:
  void persistent(bool) {}
  void setAutoReconnect(bool) {}
  void mode(WiFiMode) {
    bench::on("network", [this](const bench::Args &args) { isJoined &= networkIsUp = args[0] == "up"; });
  }
  void begin(const char *name, const char *password) {
    bench::emit("join", {name, password});
    isJoined = networkIsUp;
  }
  void disconnect() { isJoined = false; }
  wl_status_t status() { return isJoined ? WL_CONNECTED : WL_DISCONNECTED; }
  IPAddress localIP() { return {50}; }
};
