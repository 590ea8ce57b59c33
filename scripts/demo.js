// The demo always runs on loopback and SQLite, whatever else the shell has set.
Object.assign(process.env, { DEMO: '1', HOST: '127.0.0.1', DATABASE_URL: '' });
await import('../backend/bin/hov-declare.js');
