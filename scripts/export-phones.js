// Makes the iOS and Android release bundles, which catch imports that only the web accepts.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expoExport } from './expo-export.js';
import { ROOT } from './run.js';

const STAND_IN_WORDS = 'The stand-in is offline';

for (const platform of ['ios', 'android']) {
  const output = path.join(ROOT, 'frontend/.cache', platform);
  expoExport(platform, output, { apiUrl: 'https://api.example.com' });
  const files = readdirSync(output, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
  if (files.some((file) => file.includes(STAND_IN_WORDS))) {
    throw new Error(`The stand-in API is in the ${platform} release bundle`);
  }
  const bytes = files.reduce((sum, file) => sum + file.length, 0);
  console.log(`${platform} export, code and assets: ${(bytes / 1e6).toFixed(2)} MB`);
}
