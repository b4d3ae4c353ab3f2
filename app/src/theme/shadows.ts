export const shadows = {
  faint: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.07)' },
  raised: { boxShadow: '0 8px 24px rgba(8, 26, 51, 0.14)' },
  golden: { boxShadow: '0 6px 18px rgba(245, 166, 35, 0.3)' },
};
