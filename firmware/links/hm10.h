// The HM-10 is on the hardware serial port, because SoftwareSerial loses bytes and shakes servos.

// Gives up rather than wait for room, since commands would pile up meanwhile.
bool sendToAll(const String &lines) {
  unsigned int room = Serial.availableForWrite();
  if (room < lines.length() && room < SERIAL_TX_BUFFER_SIZE - 1) return false;
  Serial.print(lines);
  return true;
}

void setup() {
  setupProject();
  partialLine.reserve(LONGEST_LINE);
  Serial.begin(9600);  // An HM-10 with firmware V700 or later starts at 115200.
}

void loop() {
  while (Serial.available()) {
    hearByte(Serial.read());
    // The module's own messages have no line ending.
    if (partialLine.endsWith("OK+CONN") || partialLine.endsWith("OK+LOST")) endConnection();
  }
  loopStream();
  loopProject();
}
