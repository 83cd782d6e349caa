import type { Feature } from '../feature';

export const pills: Feature = {};
