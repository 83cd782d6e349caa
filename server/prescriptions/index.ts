import type { Feature } from '../feature';

export const prescriptions: Feature = {};
