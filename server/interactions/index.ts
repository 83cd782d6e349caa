import { checkInteractions } from '@/domain/interactions/contracts';

import type { Feature } from '../feature';
import { checkDrugs } from './check';
import { labelsImporter } from './import-labels';
import { seedLabels } from './seed-labels';

export const interactions: Feature = {
  routes(api, { db }) {
    api.handle(checkInteractions, ({ body }) => checkDrugs(db, body));
  },
  importers: { labels: labelsImporter },
  seedDemo: seedLabels,
};
