#pragma once
#include "station.h"
enum HTTPMethod { HTTP_GET, HTTP_OPTIONS };

class HttpServer {
  enum { METHOD, CALLER, AUTHORIZATION, COMMAND };
  std::function<void()> onCommand;
  bench::Args request;
  int port;

 public:
  struct Client {
    IPAddress address;
    IPAddress remoteIP() { return address; }
  };
  HttpServer(int port) : port(port) {}
  void on(const String &path, std::function<void()> handler) {
    if (path == "/cmd") onCommand = handler;
  }
  void begin() {
    bench::emit("listen", {"http", std::to_string(port)});
    bench::on("http", [this](const bench::Args &args) { request = args; });
  }
  void handleClient() {
    if (!request.empty()) onCommand();
    request.clear();
  }
  HTTPMethod method() { return request[METHOD] == "OPTIONS" ? HTTP_OPTIONS : HTTP_GET; }
  Client client() { return {{uint8_t(std::stoi(request[CALLER]))}}; }
  String header(const String &name) { return name == "Authorization" ? String(request[AUTHORIZATION]) : ""; }
  String arg(const String &name) { return name == "c" ? String(request[COMMAND]) : ""; }
  void sendHeader(const String &name, const String &value) { bench::emit("header", {name.text, value.text}); }
  void send(int status, const char *, const String &body) { bench::emit("reply", {std::to_string(status), body.text}); }
};
