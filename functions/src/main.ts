import path from 'node:path';

// An instance is told which function it serves: `postRequest`, or `media.upload` for one of a group. The CLI names none
// as it lists them. With its inspector on, the emulator may name one, and yet serves them all from that process.
const { FUNCTION_TARGET, FUNCTION_DEBUG_MODE } = process.env;
const bundle = FUNCTION_TARGET && !FUNCTION_DEBUG_MODE ? FUNCTION_TARGET.split('.')[0] : 'all';

module.exports = module.require(path.join(__dirname, `${bundle}.js`));
