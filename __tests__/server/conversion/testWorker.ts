import workerpool from 'workerpool';

workerpool.worker({
  readEnvironment: name => process.env[name] ?? null,
  blockForever: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  allocateBytes: byteCount => new ArrayBuffer(byteCount).byteLength,
  crashProcess: () => process.exit(1),
  getProcessId: () => process.pid,
});
