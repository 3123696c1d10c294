// react-native-blob-util on a temporary directory. Where the platforms differ, it is the stricter one.
import nodeFs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function assertMissing(path) {
  if (nodeFs.existsSync(path)) {
    throw new Error(`${path} already exists`);
  }
}

function readStat(path) {
  const stats = nodeFs.statSync(path);
  const type = stats.isDirectory() ? 'directory' : 'file';
  return { path, type, size: String(stats.size), lastModified: String(stats.mtime.getTime()) };
}

const fs = {
  dirs: {
    DocumentDir: nodeFs.mkdtempSync(join(tmpdir(), 'inkhall-documents-')),
    CacheDir: nodeFs.mkdtempSync(join(tmpdir(), 'inkhall-cache-')),
  },
  exists: async path => nodeFs.existsSync(path),
  isDir: async path => nodeFs.existsSync(path) && readStat(path).type === 'directory',
  stat: async path => readStat(path),
  lstat: async path => nodeFs.readdirSync(path).map(name => readStat(join(path, name))),
  unlink: async path => nodeFs.rmSync(path, { recursive: true }),
  async mkdir(path) {
    assertMissing(path);
    nodeFs.mkdirSync(path, { recursive: true });
  },
  async appendFile(path, data, encoding) {
    nodeFs.mkdirSync(join(path, '..'), { recursive: true });
    nodeFs.appendFileSync(path, data, encoding);
  },
  async mv(sourcePath, destinationPath) {
    assertMissing(destinationPath);
    nodeFs.renameSync(sourcePath, destinationPath);
  },
  async cp(sourcePath, destinationPath) {
    assertMissing(destinationPath);
    nodeFs.copyFileSync(sourcePath, destinationPath);
  },
};

export const blobUtil = { fs, ios: { excludeFromBackupKey: jest.fn() } };
