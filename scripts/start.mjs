// Opens the app in a browser and prints the QR code for Expo Go. Arguments go to `expo start`.
import { runExpo } from './tools.mjs';

runExpo(['start', '--web', '--go', ...process.argv.slice(2)]);
