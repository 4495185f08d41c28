export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = { input: 12, card: 16, panel: 20, pill: 24 } as const;

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 560;
export const RAISED_SHADOW = '0 8px 24px rgba(15, 23, 42, 0.09)';
export const PRESSED = { opacity: 0.65 } as const;
