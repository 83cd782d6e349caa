import type { Feature } from '../feature';

export const push: Feature = {};
