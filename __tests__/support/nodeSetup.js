// The addon keeps the error class of the first test file in a worker unless told to take a new one.
require('better-sqlite3/build/Release/better_sqlite3.node').isInitialized = false;
