export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { card: 20, button: 14, field: 12, pill: 999 } as const;

export const MINIMUM_TOUCH_SIZE = 44;

export const MAXIMUM_CONTENT_WIDTH = 600;

/** Fills the width of a phone, and centres a column on a tablet. */
export const contentColumn = { width: '100%', maxWidth: MAXIMUM_CONTENT_WIDTH, alignSelf: 'center' } as const;
