#include <Adafruit_NeoPixel.h>
#ifdef ARDUINO_ARCH_AVR
// The Uno hears nothing while it writes to the strip. Past 60 LEDs, commands get damaged.
#else
// The strip wants 3.5 V on DIN, and this board gives 3.3 V. If it flickers, add a 74AHCT125.
#endif
const int LED_COUNT = 30;
const uint32_t FRAME_MS = 20;
Adafruit_NeoPixel strip(LED_COUNT, STRIP_PIN, NEO_GRB + NEO_KHZ800);

uint32_t stripColour = 0xFFFFFF;
int stripBrightness = 255;
String stripEffect;  // Empty, and the strip dark, until the first command.
uint32_t drawnAt = 0;

void setupProject() {
  strip.begin();
  strip.show();
}

uint32_t colourOf(int led, uint32_t now) {
  if (stripEffect == "rainbow") return strip.ColorHSV(now * 16 + led * 65536UL / LED_COUNT);
  if (stripEffect == "blink" && now % 1000 >= 500) return 0;
  if (stripEffect == "chase" && led % 5 != int(now / 100 % 5)) return 0;
  return stripColour;
}

int brightnessAt(uint32_t now) {
  if (stripEffect != "fade") return stripBrightness;
  long phase = now % 3000;
  return stripBrightness * (phase < 1500 ? phase : 3000 - phase) / 1500;
}

// Each frame follows from the clock, so no effect has to wait with delay().
void loopProject() {
  if (stripEffect == "" || millis() - drawnAt < FRAME_MS) return;
  drawnAt = millis();
  strip.setBrightness(brightnessAt(drawnAt));
  for (int led = 0; led < LED_COUNT; led++) strip.setPixelColor(led, colourOf(led, drawnAt));
  strip.show();
}

bool isEffect(const String &line) {
  return line == "E:static" || line == "E:blink" || line == "E:fade" || line == "E:rainbow" ||
         line == "E:chase";
}

// C:255,0,64 sets the colour, I:128 the brightness, and E:fade the effect.
bool obey(const String &line) {
  int numbers[3];
  if (readNumbers(line, "C:", numbers, 3, 0, 255)) stripColour = strip.Color(numbers[0], numbers[1], numbers[2]);
  else if (readNumbers(line, "I:", numbers, 1, 0, 255)) stripBrightness = numbers[0];
  else if (isEffect(line)) stripEffect = line.substring(2);
  else return false;
  if (stripEffect == "") stripEffect = "static";
  return true;
}
