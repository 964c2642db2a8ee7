#include <Adafruit_Sensor.h>
#include <DHT.h>
const uint32_t MEASURE_MS = 2500;  // A DHT22 needs two seconds between readings.
DHT climateSensor(SENSOR_PIN, DHT22);
uint32_t measuredAt = 0;
String latestLines;

void setupProject() {
  climateSensor.begin();
}

// Every line of the form key=value becomes a tile in Readings.
void loopProject() {
  if (millis() - measuredAt < MEASURE_MS) return;
  measuredAt = millis();
  float celsius = climateSensor.readTemperature();
  float humidity = climateSensor.readHumidity();
  if (isnan(celsius) || isnan(humidity)) latestLines = "The sensor does not answer. Check its wires.\n";
  else latestLines = "temp=" + String(celsius, 1) + "\nhum=" + String(humidity, 1) + "\n";
  hasNews = true;
}

bool obey(const String &) {
  return false;
}

String report() {
  return latestLines;
}
