#pragma once
struct BLE2902 {};
