import { createContext, use, type ReactElement, type ReactNode } from 'react';

export const FontScaleContext = createContext(1);

/** The system text size, where 1 is the default. */
export function useFontScale(): number {
  return use(FontScaleContext);
}

interface FontScaleLimitProps {
  maxScale: number;
  children: ReactNode;
}

/** Limits the text size in a part of a screen that cannot scroll. */
export function FontScaleLimit({ maxScale, children }: FontScaleLimitProps): ReactElement {
  return <FontScaleContext value={Math.min(useFontScale(), maxScale)}>{children}</FontScaleContext>;
}
