import type { BrowserContext } from '@playwright/test';

const THIRD_PARTY_MESSAGES = [
  // Chromium logs every request that fails or gets an error status.
  /^Failed to load resource/,
  /^WebSocket connection to /,
  // Paper's Snackbar asks for the native animation driver, which react-native-web lacks.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Returns a list that grows with each console error, console warning and uncaught error. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  return problems;
}
