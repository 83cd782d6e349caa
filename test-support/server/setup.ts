import { configureGlobal } from 'fast-check';

import { cleanUp } from '../clean-up';

configureGlobal({ seed: 20270106 });
afterEach(cleanUp);
