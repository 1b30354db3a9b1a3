export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 20 };

export const radii = { input: 12, button: 16, photo: 16, tile: 16, card: 24, pill: 999 };

export const sizes = { control: 56, touchTarget: 44, chip: 36, statusPill: 24 };
