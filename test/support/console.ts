import { format } from 'node:util';

import { registerCleanup } from './cleanup';

/** Captures console warnings and errors, and fails the test on any that it did not take. */
export function captureConsole() {
  const messages: string[] = [];
  const spies = (['warn', 'error'] as const).map((method) =>
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values))),
  );

  registerCleanup(() => {
    for (const spy of spies) spy.mockRestore();
    if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  });

  return { takeMessages: () => messages.splice(0) };
}
