#include "hobbyServo.h"
