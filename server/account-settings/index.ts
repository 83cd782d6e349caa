import type { Feature } from '../feature';

export const accountSettings: Feature = {};
