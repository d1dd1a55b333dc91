// An independent zip reader and writer: Python's zipfile module.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createTemporaryDirectory } from './temporary-directory';

const READ_SCRIPT = `
import base64, json, sys, zipfile
with zipfile.ZipFile(sys.argv[1]) as archive:
    print(json.dumps({name: base64.b64encode(archive.read(name)).decode() for name in archive.namelist()}))
`;

const WRITE_SCRIPT = `
import base64, json, sys, zipfile
request = json.load(sys.stdin.buffer)
if request["isZip64"]:
    zipfile.ZIP64_LIMIT = 0
compression = zipfile.ZIP_DEFLATED if request["isCompressed"] else zipfile.ZIP_STORED
with zipfile.ZipFile(sys.argv[1], "w", compression) as archive:
    for name, content in request["entries"].items():
        archive.writestr(name, base64.b64decode(content))
`;

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value)]),
  );
}

/** Returns each entry's content by its name. It throws if an entry fails its CRC check. */
export function readZipEntries(archivePath) {
  const output = execFileSync('python3', ['-c', READ_SCRIPT, archivePath], { encoding: 'utf8' });
  return mapValues(JSON.parse(output), (content) => Buffer.from(content, 'base64'));
}

/** Writes `entries`, which maps names to strings or buffers, and returns the archive's path. */
export function writeZipEntries(entries, options = {}) {
  const { name = 'backup.zip', isCompressed = false, isZip64 = false } = options;
  const archivePath = path.join(createTemporaryDirectory(), name);
  const encodedEntries = mapValues(entries, (content) => Buffer.from(content).toString('base64'));
  execFileSync('python3', ['-c', WRITE_SCRIPT, archivePath], {
    input: JSON.stringify({ entries: encodedEntries, isCompressed, isZip64 }),
  });
  return archivePath;
}

export function addPrefix(entries, prefix) {
  return Object.fromEntries(
    Object.entries(entries).map(([name, content]) => [prefix + name, content]),
  );
}
