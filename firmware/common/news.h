#define HAS_REPORT
bool hasNews = false;  // Set this, and the link sends report() to the phone.
