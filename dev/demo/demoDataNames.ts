export const demoDataNames = ['company', 'prices', 'visits', 'long'] as const;

/**
 * `company`: a profile with a logo. `prices`: that and the example price list. `visits`: both, and the
 * example surveys as visits. `long`: the price list, with long names and large amounts.
 */
export type DemoDataName = (typeof demoDataNames)[number];
