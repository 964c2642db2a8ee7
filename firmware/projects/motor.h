bool turnsForward = true;

void setupProject() {
  setupServos();
  stopMotors();
}

void loopProject() {}

void turnIf(bool shouldTurn) {
  runMotor(0, !shouldTurn ? 0 : turnsForward ? 100 : -100);
}

bool obeyServos(const String &line) {
  for (int i = 0; i < SERVO_COUNT; i++) {
    const char prefix[] = {'S', char('1' + i), ':', '\0'};
    int angle;
    if (!readNumbers(line, prefix, &angle, 1, 0, 180)) continue;
    servoMotors[i].write(angle);
    return true;
  }
  return false;
}

// V:200 runs the motor, D:1 and D:0 set its direction, S stops it, and S1:90 turns a servo.
bool obey(const String &line) {
  int number;
  if (readNumbers(line, "V:", &number, 1, 0, 255)) {
    setTopSpeed(number);
    turnIf(number > 0);
  } else if (readNumbers(line, "D:", &number, 1, 0, 1)) {
    turnsForward = number == 1;
    turnIf(isMoving());
  } else if (line == "S") {
    stopMotors();
  } else {
    return obeyServos(line);
  }
  return true;
}
