// The HM-10 is on the hardware serial port, because SoftwareSerial loses bytes and shakes servos.
const long HM10_BAUD = 9600;  // Modules with firmware V700 or later start at 115200.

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
  Serial.begin(HM10_BAUD);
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
