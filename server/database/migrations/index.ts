import type { Db } from '../engine';
import * as members from './0001-members';
import * as signIn from './0002-sign-in';
import * as history from './0003-history';
import * as cards from './0004-cards';
import * as orders from './0005-prescriptions-and-orders';
import * as lookUps from './0006-look-ups';
import * as labels from './0007-labels';
import * as mailOutbox from './0008-mail-outbox';

/** In order. The database's format version is how many have run. A released migration is never edited. */
export const MIGRATIONS: readonly ((db: Db) => Promise<void>)[] = [
  members.up,
  signIn.up,
  history.up,
  cards.up,
  orders.up,
  lookUps.up,
  labels.up,
  mailOutbox.up,
];
