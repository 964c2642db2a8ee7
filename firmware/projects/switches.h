const int RELAY_ON = LOW;  // Change to HIGH if your relays work the wrong way round.
const int RELAY_COUNT = sizeof(RELAY_PINS);
bool relayIsOn[RELAY_COUNT];

void setRelay(int relay, bool on) {
  relayIsOn[relay] = on;
  digitalWrite(RELAY_PINS[relay], on ? RELAY_ON : !RELAY_ON);
  hasNews = true;
}

void setupProject() {
  for (int i = 0; i < RELAY_COUNT; i++) {
    pinMode(RELAY_PINS[i], OUTPUT);
    setRelay(i, false);
  }
}

void loopProject() {}

// R1:1 and R1:0, or just 1 and 0, switch the first relay. R2:1 and R2:0 switch the second.
// Without the phone, they stay as they are.
bool obey(const String &line) {
  int on;
  if (line == "1" || line == "0") setRelay(0, line == "1");
  else if (readNumbers(line, "R1:", &on, 1, 0, 1)) setRelay(0, on);
  else if (readNumbers(line, "R2:", &on, 1, 0, 1)) setRelay(1, on);
  else return false;
  return true;
}

String report() {
  String lines;
  for (int i = 0; i < RELAY_COUNT; i++) lines += "relay" + String(i + 1) + (relayIsOn[i] ? "=1\n" : "=0\n");
  return lines;
}
