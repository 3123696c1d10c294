import workerpool from 'workerpool';

workerpool.worker({
  readEnvironment: name => process.env[name] ?? null,
  blockForever: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  crashProcess: () => process.exit(1),
  getProcessId: () => process.pid,
});
