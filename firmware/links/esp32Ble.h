#include <BLEDevice.h>
#include <BLEServer.h>
#include <BLE2902.h>
// Written for versions 2 and 3 of the esp32 core.
const char BLE_NAME[] = "Pinhelm";
// The Nordic UART service, and its characteristics for each direction.
const char SERVICE_UUID[] = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
const char FROM_PHONE_UUID[] = "6e400002-b5a3-f393-e0a9-e50e24dcca9e";
const char TO_PHONE_UUID[] = "6e400003-b5a3-f393-e0a9-e50e24dcca9e";

// Bluetooth calls back on a task of its own, so it only queues bytes for loop() to act on.
QueueHandle_t bleInbox;
const int PHONE_GONE = -1;
BLECharacteristic *toPhone;

class WriteListener : public BLECharacteristicCallbacks {
  void onWrite(BLECharacteristic *fromPhone) override {
    auto bytes = fromPhone->getValue();  // std::string in core 2, String in core 3.
    for (size_t i = 0; i < bytes.length(); i++) {
      int next = uint8_t(bytes[i]);
      xQueueSend(bleInbox, &next, portMAX_DELAY);
    }
  }
};

class ConnectionListener : public BLEServerCallbacks {
  void onDisconnect(BLEServer *) override {
    xQueueSend(bleInbox, &PHONE_GONE, portMAX_DELAY);
  }
};

// A notification that is too long is cut, not split. Every phone takes 20 bytes.
bool sendToAll(const String &lines) {
  for (unsigned int start = 0; start < lines.length(); start += 20) {
    String piece = lines.substring(start, start + 20);
    toPhone->setValue((uint8_t *)piece.c_str(), piece.length());
    toPhone->notify();
  }
  return true;
}

void setup() {
  setupProject();
  bleInbox = xQueueCreate(1024, sizeof(int));
  BLEDevice::init(BLE_NAME);
  BLEServer *server = BLEDevice::createServer();
  server->setCallbacks(new ConnectionListener());
  BLEService *service = server->createService(SERVICE_UUID);
  toPhone = service->createCharacteristic(TO_PHONE_UUID, BLECharacteristic::PROPERTY_NOTIFY);
  toPhone->addDescriptor(new BLE2902());
  uint32_t writable = BLECharacteristic::PROPERTY_WRITE | BLECharacteristic::PROPERTY_WRITE_NR;
  service->createCharacteristic(FROM_PHONE_UUID, writable)->setCallbacks(new WriteListener());
  service->start();
  BLEDevice::getAdvertising()->addServiceUUID(SERVICE_UUID);
  BLEDevice::getAdvertising()->setScanResponse(true);
  BLEDevice::startAdvertising();
}

void loop() {
  int next;
  // Sleeps for a millisecond at most, and wakes at once for a command.
  for (TickType_t wait = 1; xQueueReceive(bleInbox, &next, wait); wait = 0) {
    if (next == PHONE_GONE) {
      endConnection();
      BLEDevice::startAdvertising();
    } else {
      hearByte(next);
    }
  }
  loopStream();
  loopProject();
}
