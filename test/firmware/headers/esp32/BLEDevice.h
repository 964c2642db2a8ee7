#pragma once
#include "BLEServer.h"

// The FreeRTOS queue, which the real core always includes.
using TickType_t = uint32_t;
const TickType_t portMAX_DELAY = -1;
struct Queue {
  size_t itemSize;
  std::string bytes;
};
using QueueHandle_t = Queue *;
inline QueueHandle_t xQueueCreate(size_t, size_t itemSize) { return new Queue{itemSize, ""}; }
inline void xQueueSend(QueueHandle_t queue, const void *item, TickType_t) {
  queue->bytes.append((const char *)item, queue->itemSize);
}
inline bool xQueueReceive(QueueHandle_t queue, void *item, TickType_t) {
  size_t copied = queue->bytes.copy((char *)item, queue->itemSize);
  queue->bytes.erase(0, copied);
  return copied > 0;
}

struct BLEAdvertising {
  void addServiceUUID(const char *) {}
  void setScanResponse(bool) {}
};

struct BLEDevice {
  static void init(BleValue name) { bench::emit("bleName", {name.c_str()}); }
  static BLEServer *createServer() { return new BLEServer(); }
  static BLEAdvertising *getAdvertising() { return new BLEAdvertising(); }
  static void startAdvertising() { bench::emit("advertise"); }
};
