/** A fixed seed makes every run try the same inputs, so a failure always reproduces. */
export const PROPERTY_OPTIONS = { seed: 20270510, numRuns: 500 };
