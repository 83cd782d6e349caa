import type { Feature } from '../feature';

export const pharmacies: Feature = {};
