export const shop = {
  title: 'Shop',
  access: { free: 'Free', premium: 'Premium', locked: 'Locked' },
  pass: { see: 'See the pass' },
};
