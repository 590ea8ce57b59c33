// Builds the web app into frontend/dist, unless that was built from these very sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expoExport } from './expo-export.js';
import { ROOT } from './run.js';

const OUTPUT = path.join(ROOT, 'frontend/dist');
const STAMP = path.join(OUTPUT, '.sources');
const SOURCES = [
  'package-lock.json',
  'core/src',
  ...['src', 'assets', 'App.js', 'index.js', 'app.json', 'babel.config.js', 'metro.config.js'].map(
    (name) => `frontend/${name}`,
  ),
];

const filesIn = (place) =>
  statSync(place).isDirectory()
    ? readdirSync(place).flatMap((name) => filesIn(path.join(place, name)))
    : [place];

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const hash = createHash('sha256').update(apiUrl);
for (const file of SOURCES.flatMap((source) => filesIn(path.join(ROOT, source)))) {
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
