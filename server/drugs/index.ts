import { seedDrugs } from '../demo/seed-drugs';
import type { Feature } from '../feature';

export const drugs: Feature = { seedDemo: seedDrugs };
