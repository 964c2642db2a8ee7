#pragma once
#include "BLE2902.h"

#if ESP_ARDUINO_VERSION_MAJOR == 2
using BleValue = std::string;
#else
using BleValue = String;
#endif

class BLECharacteristic;
struct BLECharacteristicCallbacks {
  virtual void onWrite(BLECharacteristic *) {}
};

class BLECharacteristic {
  std::string value;
  bool canBeSubscribed = false;

 public:
  static const uint32_t PROPERTY_WRITE = 2, PROPERTY_NOTIFY = 4, PROPERTY_WRITE_NR = 32;
  void addDescriptor(BLE2902 *) { canBeSubscribed = true; }
  BleValue getValue() { return BleValue(value); }
  void setValue(uint8_t *bytes, size_t count) { value.assign((char *)bytes, count); }
  void notify() {
    if (canBeSubscribed) bench::emit("notify", {value.substr(0, 20)});
  }
  void setCallbacks(BLECharacteristicCallbacks *callbacks) {
    bench::on("bleWrite", [this, callbacks](const bench::Args &args) {
      value = args[0];
      callbacks->onWrite(this);
      bench::emit("callbackReturned");
    });
  }
};

struct BLEService {
  std::string uuid;
  BLECharacteristic *createCharacteristic(const char *own, uint32_t properties) {
    bench::emit("characteristic", {uuid, own, std::to_string(properties)});
    return new BLECharacteristic();
  }
  void start() {}
};

struct BLEServer;
struct BLEServerCallbacks {
  virtual void onDisconnect(BLEServer *) {}
};

struct BLEServer {
  BLEService *createService(const char *uuid) { return new BLEService{uuid}; }
  void setCallbacks(BLEServerCallbacks *callbacks) {
    bench::on("bleDrop", [this, callbacks](const bench::Args &) { callbacks->onDisconnect(this); });
  }
};
