import type { Feature } from '../feature';

export const backOffice: Feature = {};
