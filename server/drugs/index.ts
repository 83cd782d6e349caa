import { seedDrugs } from '../demo/seed-drugs';
import type { Feature } from '../feature';
import { drugsImporter } from './import-drugs';

export const drugs: Feature = {
  importers: { drugs: drugsImporter },
  seedDemo: seedDrugs,
};
