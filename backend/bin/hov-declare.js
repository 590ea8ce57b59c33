#!/usr/bin/env node
import { main } from '../src/commands/index.js';

await main(process.argv.slice(2));
