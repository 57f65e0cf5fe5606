export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  badge: 7,
  image: 10,
  control: 12,
  card: 14,
  summary: 18,
  sheet: 24,
  pill: 999,
};

export const sizes = { touchTarget: 44, field: 48, button: 52, tabBar: 60 };
