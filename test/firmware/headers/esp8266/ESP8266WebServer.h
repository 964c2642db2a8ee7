#pragma once
#include "httpServer.h"
using ESP8266WebServer = HttpServer;
