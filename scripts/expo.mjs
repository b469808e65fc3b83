// Runs Expo's CLI with defaults that need neither the internet nor a terminal.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
if (!process.stdout.isTTY) {
  process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
  process.env.BROWSER ??= 'none';
}

createRequire(import.meta.url)('expo/bin/cli');
