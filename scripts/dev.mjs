// Prepares the database, then runs the server and Expo until Ctrl-C.
import concurrently from 'concurrently';

import { listServerCommands, runServerModule } from './server-processes.mjs';

runServerModule('dev.prepare', process.argv.slice(2));

const { result } = concurrently(
  [
    // Phones reach the API over the local network.
    ...listServerCommands('--host 0.0.0.0 --port 8000 --reload'),
    { command: 'expo start dev', env: { EXPO_OFFLINE: '1' } },
  ],
  // Expo prints its QR code only when it writes straight to the terminal.
  { raw: true, killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
