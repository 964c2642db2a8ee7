#ifdef ESP32
#include <ESP32Servo.h>
#else
#include <Servo.h>
#endif
const int SERVO_COUNT = sizeof(SERVO_PINS);
Servo servoMotors[SERVO_COUNT];

#ifdef ESP32
// Two PWM channels share a timer, so attach an even number of servos before any analogWrite.
#endif
void setupServos() {
  for (int i = 0; i < SERVO_COUNT; i++) {
    servoMotors[i].attach(SERVO_PINS[i]);
    servoMotors[i].write(90);
  }
}
