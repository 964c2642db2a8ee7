// ---- The link to the phone. Your own changes belong above this line. ----

const unsigned int LONGEST_LINE = 128;

bool sendToAll(const String &lines);

#ifdef HAS_MOTORS
const uint32_t PING_MS = 250;
const uint32_t SILENCE_MS = 730;  // Leaves time to stop within 750 ms.
uint32_t pilotId;                 // The phone that set the motors turning.
volatile uint32_t pilotHeardAt;

void tellPilotStopped();

bool isPilotLost() {
  if (!isMoving()) return false;
  uint32_t heardAt = pilotHeardAt;  // Read before the clock, so that it is never the later one.
  return millis() - heardAt >= SILENCE_MS;
}

void phoneLeft(uint32_t phone) {
  if (phone != pilotId || !isMoving()) return;
  stopMotors();
  tellPilotStopped();
}

void phoneHeard(uint32_t phone) {
  if (phone == pilotId) pilotHeardAt = millis();
}

void makePilotIfAtRest(uint32_t phone) {
  if (isPilotLost()) phoneLeft(pilotId);
  if (isMoving()) return;
  pilotId = phone;
  phoneHeard(phone);
}
#else
const uint32_t PING_MS = 3000;

// Nothing here can run away, so it does not matter who comes and goes.
void phoneLeft(uint32_t) {}
void phoneHeard(uint32_t) {}
#endif

uint32_t pingedAt = 0;
bool expectsPing = false;

// Asks the app to send #ping at this interval.
String greeting() {
#ifdef HAS_REPORT
  hasNews = true;
#endif
  return "#hello " + String(PING_MS) + "\n";
}

String awaitPingAfter(const String &reply) {
  expectsPing = true;
  pingedAt = millis();
  return reply;
}

// An unknown line gets no reply and is no sign of life:
// without a phone, some BLE modules answer every line with ERROR.
String replyTo(uint32_t phone, const String &line) {
#ifdef HAS_MOTORS
  makePilotIfAtRest(phone);
#endif
  bool isPing = line == "#ping";
  if (!isPing && !obey(line)) return "";
  phoneHeard(phone);
  if (isPing) return awaitPingAfter("#pong\n");
  if (!expectsPing) return awaitPingAfter(greeting());
  return "";
}

void loopProtocol() {
  if (millis() - pingedAt > 2 * PING_MS) expectsPing = false;
#ifdef HAS_MOTORS
  if (isPilotLost()) phoneLeft(pilotId);
#endif
#ifdef HAS_REPORT
  if (hasNews && sendToAll(report())) hasNews = false;
#endif
}
