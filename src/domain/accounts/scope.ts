import { isAdult, type CalendarDate } from '../shared/calendar';
import type { Scope } from './contracts';

export interface Relationship {
  actorId: string;
  owner: { id: string; dob: CalendarDate; guardianId: string | null };
  /** The scope of the owner's active grant to the actor. */
  granted: 'view' | 'manage' | null;
  today: CalendarDate;
}

/** What one member may do with another's records. Null is nothing. */
export function scopeOver({
  actorId,
  owner,
  granted,
  today,
}: Relationship): Scope | null {
  if (owner.id === actorId) return 'self';
  if (owner.guardianId === actorId && !isAdult(owner.dob, today))
    return 'manage';
  return granted;
}

export const mayManage = (scope: Scope): boolean => scope !== 'view';
