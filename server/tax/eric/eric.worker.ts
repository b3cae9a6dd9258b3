import { callEric, type EricCall } from './library';

process.once('disconnect', () => process.exit());
process.once('message', (call: EricCall) => process.send?.(callEric(call)));
