#define HAS_MOTORS
// Each motor has two pins on the driver: one turns it forward, the other back.
// A driver with a pin marked SLP sleeps until that pin is joined to 3.3 V.
const int MOTOR_COUNT = sizeof(MOTOR_PINS) / 2;
int motorPercent[MOTOR_COUNT];  // -100 to 100
int topSpeed = 200;             // 0 to 255

void runMotor(int motor, int percent) {
  motorPercent[motor] = constrain(percent, -100, 100);
  int duty = motorPercent[motor] * topSpeed / 100;
  analogWrite(MOTOR_PINS[2 * motor], duty > 0 ? duty : 0);
  analogWrite(MOTOR_PINS[2 * motor + 1], duty < 0 ? -duty : 0);
}

void setTopSpeed(int speed) {
  topSpeed = speed;
  for (int i = 0; i < MOTOR_COUNT; i++) runMotor(i, motorPercent[i]);
}

void stopMotors() {
  for (int i = 0; i < MOTOR_COUNT; i++) runMotor(i, 0);
}

bool isMoving() {
  for (int percent : motorPercent) {
    if (percent != 0) return true;
  }
  return false;
}
