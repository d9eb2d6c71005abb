const http = require('node:http');

// Loaded into the emulators, which name each request's function on a second channel. On a connection
// that is open already, a request can overtake that name and run the previous function instead.
http.globalAgent = new http.Agent({ keepAlive: false });
