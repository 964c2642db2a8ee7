// BLE brings bytes from one phone, in pieces of any size.
String partialLine;
uint32_t byteHeardAt = 0;
uint32_t calledOutAt = 0;

#ifdef HAS_MOTORS
void tellPilotStopped() {
  sendToAll("#stopped\n");
}
#endif

void hearByte(uint8_t next) {
  if (millis() - byteHeardAt > 1000) partialLine = "";  // Left over from a broken connection.
  byteHeardAt = millis();
  if (next == '\n' || next == '\r') {
    if (partialLine != "") sendToAll(replyTo(0, partialLine));
    partialLine = "";
  } else if (next < ' ' || partialLine.length() >= LONGEST_LINE) {
    partialLine = "?";  // Whatever follows, this line is no command.
  } else {
    partialLine += char(next);
  }
}

void endConnection() {
  partialLine = "";
  expectsPing = false;
  phoneLeft(0);
}

// The board cannot tell when a phone starts to listen, so it calls out until one pings.
void loopStream() {
  loopProtocol();
  if (expectsPing || millis() - calledOutAt < PING_MS + 750) return;
  calledOutAt = millis();
  sendToAll(greeting());
}
