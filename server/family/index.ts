import type { Feature } from '../feature';

export const family: Feature = {};
