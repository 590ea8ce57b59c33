#!/usr/bin/env node
import { readConfig, SettingsError } from '../src/config.js';
import { serve } from '../src/server.js';

try {
  await serve(readConfig(process.env));
} catch (error) {
  const isExpected = error instanceof SettingsError || error.code !== undefined;
  console.error('HOV Declare could not start.', isExpected ? error.message : error);
  process.exit(1);
}
