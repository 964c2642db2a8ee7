#pragma once
#include "httpServer.h"
using WebServer = HttpServer;
