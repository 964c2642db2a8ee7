#ifdef ESP32
#include <WiFi.h>
#include <WebServer.h>
#else
#include <ESP8266WiFi.h>
#include <ESP8266WebServer.h>
#endif
#include <WebSocketsServer.h>
const int WEBSOCKET_PORT = 80;  // What the app's Wi-Fi form starts with.
const int HTTP_COMMAND_PORT = 8080;
const uint32_t PROOF_LIMIT_MS = 5000;
const uint32_t REJOIN_MS = 20000;

WebSocketsServer socketServer(WEBSOCKET_PORT);
#ifdef ESP32
WebServer httpServer(HTTP_COMMAND_PORT);
#else
ESP8266WebServer httpServer(HTTP_COMMAND_PORT);
#endif

struct SocketClient {
  bool isTrusted;
  String nonce;  // Empty unless a proof is awaited.
  uint32_t joinedAt;
};
SocketClient socketClients[WEBSOCKETS_SERVER_CLIENT_MAX];

void sendTo(uint8_t number, const String &lines) {
  if (lines != "") socketServer.sendTXT(number, lines.c_str());
}

bool sendToAll(const String &lines) {
  for (uint8_t i = 0; i < WEBSOCKETS_SERVER_CLIENT_MAX; i++) {
    if (socketClients[i].isTrusted) sendTo(i, lines);
  }
  return true;
}

#ifdef HAS_MOTORS
#include <Ticker.h>
Ticker safetyTimer;
uint32_t stoppedPilotId = 0;  // Over HTTP, it can only be told in its next reply.

void tellPilotStopped() {
  sendToAll("#stopped\n");
  stoppedPilotId = pilotId;
}

// Both servers wait for seconds on half a message, so this runs on a timer and not in loop().
void cutPowerIfLost() {
  if (!isPilotLost()) return;
  for (uint8_t pin : MOTOR_PINS) analogWrite(pin, 0);
}
#endif

String lineFrom(const char *text, size_t length) {
  if (length == 0) return "";  // An empty String may have no buffer.
  if (length > LONGEST_LINE || strlen(text) != length) return "?";  // No command, and no proof.
  String line = text;
  line.trim();
  return line;
}

void onSocketEvent(uint8_t number, WStype_t type, uint8_t *payload, size_t length) {
  auto &client = socketClients[number];
  if (type == WStype_CONNECTED) {
    client = {false, newNonce(), uint32_t(millis())};
    sendTo(number, "#auth " + client.nonce + "\n");
  } else if (type == WStype_DISCONNECTED) {
    client = {false, "", 0};
    phoneLeft(number);
  } else if (type == WStype_TEXT && length > 0) {
    String line = lineFrom((const char *)payload, length);
    if (client.isTrusted) {
      sendTo(number, replyTo(number, line));
    } else if (client.nonce != "" && isAccepted(line, "#auth " + proofFor(client.nonce))) {
      client = {true, "", 0};
      sendTo(number, awaitPingAfter(greeting()));
    } else {
      sendTo(number, "#denied\n");
      socketServer.disconnect(number);
    }
  }
}

// There are few places, and a stranger must not keep one.
void dropStrangers() {
  for (uint8_t i = 0; i < WEBSOCKETS_SERVER_CLIENT_MAX; i++) {
    if (socketClients[i].nonce == "" || millis() - socketClients[i].joinedAt < PROOF_LIMIT_MS) continue;
    socketClients[i].nonce = "";
    socketServer.disconnect(i);
  }
}

void onHttpCommand() {
  httpServer.sendHeader("Access-Control-Allow-Origin", "*");
  httpServer.sendHeader("Cache-Control", "no-store");
  if (httpServer.method() == HTTP_OPTIONS) {
    httpServer.sendHeader("Access-Control-Allow-Headers", "Authorization");
    httpServer.sendHeader("Access-Control-Max-Age", "7200");
    return httpServer.send(204, "text/plain", "");
  }
  if (!isAccepted(httpServer.header("Authorization"), String("Bearer ") + ACCESS_TOKEN)) {
    return httpServer.send(401, "text/plain", "#denied\n");
  }
  uint32_t phone = httpServer.client().remoteIP();
  const String &command = httpServer.arg("c");
  String line = lineFrom(command.c_str(), command.length());
  String reply = line == "" ? awaitPingAfter(greeting()) : replyTo(phone, line);
#ifdef HAS_MOTORS
  if (phone == stoppedPilotId) {
    if (!isMoving()) reply += "#stopped\n";
    stoppedPilotId = 0;
  }
#endif
#ifdef HAS_REPORT
  reply += report();
#endif
  httpServer.send(200, "text/plain", reply);
}

void printAddress() {
  String host = WiFi.localIP().toString();
  Serial.println("In Pinhelm, enter this as the host: ws://" + host + ":" + String(WEBSOCKET_PORT));
  Serial.println("Or, for HTTP: http://" + host + ":" + String(HTTP_COMMAND_PORT));
  if (strlen(ACCESS_TOKEN) == 0) Serial.println("ACCESS_TOKEN is empty, so this board obeys nobody.");
}

void keepWifiJoined() {
  static bool wasJoined = false;
  static uint32_t triedAt = 0;
  bool isJoined = WiFi.status() == WL_CONNECTED;
  if (isJoined && !wasJoined) printAddress();
  wasJoined = isJoined;
  if (isJoined) triedAt = millis();
  if (millis() - triedAt < REJOIN_MS) return;
  triedAt = millis();
  Serial.println("No Wi-Fi. Check WIFI_NAME and WIFI_PASSWORD. Trying again.");
  WiFi.disconnect();
  WiFi.begin(WIFI_NAME, WIFI_PASSWORD);
}

void setup() {
#ifdef ESP8266
  analogWriteRange(255);
  WiFiClient::setDefaultNoDelay(true);  // Or each HTTP body waits until the phone confirms its header.
#endif
  setupProject();
  Serial.begin(115200);
  WiFi.persistent(false);
  WiFi.mode(WIFI_STA);
  // A dozing radio makes every command late.
#ifdef ESP32
  WiFi.setSleep(false);
#else
  WiFi.setSleepMode(WIFI_NONE_SLEEP);
#endif
  WiFi.setAutoReconnect(true);
  WiFi.begin(WIFI_NAME, WIFI_PASSWORD);
  socketServer.begin();
  socketServer.onEvent(onSocketEvent);
  socketServer.enableHeartbeat(5000, 3000, 2);
  httpServer.on("/cmd", onHttpCommand);
  httpServer.begin();
#ifdef HAS_MOTORS
  safetyTimer.attach_ms(10, cutPowerIfLost);
#endif
}

void loop() {
  socketServer.loop();
  httpServer.handleClient();
  dropStrangers();
  keepWifiJoined();
  loopProtocol();
  loopProject();
}
