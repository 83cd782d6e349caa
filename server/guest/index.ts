import type { Feature } from '../feature';

export const guest: Feature = {};
