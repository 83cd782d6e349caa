import type { Feature } from '../feature';

export const drugCosts: Feature = {};
