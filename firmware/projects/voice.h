void showLights(bool red, bool yellow, bool green) {
  digitalWrite(LIGHT_PINS[0], red);
  digitalWrite(LIGHT_PINS[1], yellow);
  digitalWrite(LIGHT_PINS[2], green);
}

void setupProject() {
  for (uint8_t pin : LIGHT_PINS) pinMode(pin, OUTPUT);
  showLights(false, false, false);
}

void loopProject() {}

// The phone turns your phrases into these commands, so the board never hears speech.
bool obey(const String &line) {
  if (line == "red") showLights(true, false, false);
  else if (line == "yellow") showLights(false, true, false);
  else if (line == "green") showLights(false, false, true);
  else if (line == "off") showLights(false, false, false);
  else return false;
  return true;
}
