import type { BrowserContext } from '@playwright/test';

/** Chromium itself logs every request that fails or gets an error status. */
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to )/;

/** Returns a list that grows with each console error, console warning and uncaught error. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  return problems;
}
