import { createContext, use } from 'react';

export const FontScaleContext = createContext(1);

/** The system text size, where 1 is the default. */
export function useFontScale(): number {
  return use(FontScaleContext);
}
