void setupProject() {
  setupServos();
}

void loopProject() {}

// A:90,90,90,90,90,90 sets all six joints. Without the phone, the arm holds its pose.
bool obey(const String &line) {
  int angles[SERVO_COUNT];
  if (!readNumbers(line, "A:", angles, SERVO_COUNT, 0, 180)) return false;
  for (int i = 0; i < SERVO_COUNT; i++) servoMotors[i].write(angles[i]);
  return true;
}
