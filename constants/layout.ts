export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { card: 16, panel: 24, largePanel: 32, full: 999 };

export const controlSize = { minimum: 48, button: 56, resultButton: 72 };

/** Below this window height, screens drop decoration to keep their content in view. */
export const COMPACT_WINDOW_HEIGHT = 700;
