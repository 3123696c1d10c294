const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Points TMPDIR at one directory for the whole run, and removes it when the run ends. */
module.exports = function isolateTemporaryFiles() {
  const directory = mkdtempSync(join(tmpdir(), 'inkhall-'));
  process.env.TMPDIR = directory;
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
};
