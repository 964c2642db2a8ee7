// Reads a command such as "C:255,0,64". True only for exactly `count` whole numbers in range.
bool readNumbers(const String &line, const char *prefix, int *numbers, int count, int low, int high) {
  if (!line.startsWith(prefix)) return false;
  const char *next = line.c_str() + strlen(prefix);
  for (int i = 0; i < count; i++) {
    char *end;
    long number = strtol(next, &end, 10);
    if (end == next || number < low || number > high) return false;
    if (*end != (i < count - 1 ? ',' : '\0')) return false;
    numbers[i] = number;
    next = end + 1;
  }
  return true;
}
