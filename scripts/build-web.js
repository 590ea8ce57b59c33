// Builds the web app into frontend/dist, unless that was built from these very sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expoExport } from './expo-export.js';
import { ROOT } from './run.js';

const OUTPUT = path.join(ROOT, 'frontend/dist');
const STAMP = path.join(OUTPUT, '.sources');
const APP_FOLDERS = ['src', 'assets', 'public', 'plugins'];
const APP_FILES = readdirSync(path.join(ROOT, 'frontend')).filter((name) =>
  /\.js(on)?$/.test(name),
);
const SOURCES = [
  'package-lock.json',
  'core/src',
  ...[...APP_FOLDERS, ...APP_FILES].map((name) => `frontend/${name}`),
]
  .map((source) => path.join(ROOT, source))
  .filter(existsSync);

const filesIn = (place) =>
  statSync(place).isDirectory()
    ? readdirSync(place).flatMap((name) => filesIn(path.join(place, name)))
    : [place];

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const compiledIn = [apiUrl, process.env.EXPO_PUBLIC_PRIVACY_URL ?? ''];
const hash = createHash('sha256').update(JSON.stringify(compiledIn));
for (const file of SOURCES.flatMap(filesIn)) {
  hash.update(path.relative(ROOT, file)).update(readFileSync(file));
}
const stamp = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  expoExport('web', 'dist', { apiUrl });
  for (const file of filesIn(OUTPUT).filter((name) => /\.(js|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  writeFileSync(STAMP, stamp);
}
