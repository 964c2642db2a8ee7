#pragma once
#define WEBSOCKETS_SERVER_CLIENT_MAX (5)
enum WStype_t { WStype_DISCONNECTED, WStype_CONNECTED, WStype_TEXT };

class WebSocketsServer {
  using Listener = std::function<void(uint8_t, WStype_t, uint8_t *, size_t)>;
  Listener listener;
  bench::Args event;
  uint16_t port;

 public:
  WebSocketsServer(uint16_t port) : port(port) {}
  void begin() {
    bench::emit("listen", {"ws", std::to_string(port)});
    bench::on("socket", [this](const bench::Args &args) { event = args; });
  }
  void onEvent(Listener next) { listener = next; }
  void enableHeartbeat(uint32_t, uint32_t, uint8_t) {}
  void loop() {
    if (event.empty()) return;
    WStype_t type = event[1] == "open" ? WStype_CONNECTED : event[1] == "text" ? WStype_TEXT : WStype_DISCONNECTED;
    event.resize(3);
    // The library hands over no buffer at all for an empty message.
    listener(std::stoi(event[0]), type, event[2].empty() ? nullptr : (uint8_t *)&event[2][0], event[2].size());
    event.clear();
  }
  void sendTXT(uint8_t number, const char *text) { bench::emit("socketText", {std::to_string(number), text}); }
  void disconnect(uint8_t number) {
    bench::emit("socketClosed", {std::to_string(number)});
    listener(number, WStype_DISCONNECTED, nullptr, 0);
  }
};
