import type { Feature } from '../feature';

export const interactions: Feature = {};
