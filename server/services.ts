import { openDatabase } from './database/open-database';
import type { Db } from './database/engine';
import { smtpMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything outside the process that a feature may reach. */
export interface Services {
  db: Db;
  settings: Settings;
  mailer: Mailer;
  /** Epoch milliseconds. */
  now: () => number;
  demo: boolean;
}

export async function openServices(settings: Settings): Promise<Services> {
  return {
    db: await openDatabase(settings.DATABASE_URL),
    settings,
    mailer: smtpMailer(settings),
    now: Date.now,
    demo: false,
  };
}
