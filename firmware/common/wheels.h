void drive(int left, int right) {
  runMotor(0, left);
  runMotor(1, right);
}

bool obeyArrows(const String &line) {
  if (line == "F") drive(100, 100);
  else if (line == "B") drive(-100, -100);
  else if (line == "L") drive(-100, 100);
  else if (line == "R") drive(100, -100);
  else if (line == "S") stopMotors();
  else return false;
  return true;
}
