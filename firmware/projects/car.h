void setupProject() {
  stopMotors();
}

void loopProject() {}

// F, B, L and R drive, S stops, and V:200 sets the speed.
bool obey(const String &line) {
  int speed;
  if (!readNumbers(line, "V:", &speed, 1, 0, 255)) return obeyArrows(line);
  setTopSpeed(speed);
  return true;
}
