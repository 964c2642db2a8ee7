void setupProject() {
  setupServos();
  stopMotors();
}

void loopProject() {}

void aim(int x, int y) {
  servoMotors[0].write(90 + x * 90 / 100);
  servoMotors[1].write(90 + y * 90 / 100);
}

// JL:x,y and the arrows drive, JR:x,y aims, and a, b, x and y set the top speed.
bool obey(const String &line) {
  int stick[2];
  if (readNumbers(line, "JL:", stick, 2, -100, 100)) drive(stick[1] + stick[0], stick[1] - stick[0]);
  else if (readNumbers(line, "JR:", stick, 2, -100, 100)) aim(stick[0], stick[1]);
  else if (line == "a") setTopSpeed(110);
  else if (line == "b") setTopSpeed(150);
  else if (line == "x") setTopSpeed(200);
  else if (line == "y") setTopSpeed(255);
  else return obeyArrows(line);
  return true;
}
