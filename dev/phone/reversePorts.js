// Forwards an Android device's loopback ports to the API and to the emulators' OAuth pages.
const { execFileSync } = require('node:child_process');
const { getStackPorts } = require('../ports');

const { api, emulators } = getStackPorts(0);

for (const port of [api, emulators]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' });
}
