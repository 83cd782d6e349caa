import {
  createContext,
  useContext,
  useMemo,
  useReducer,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Profile } from '@/domain/accounts/contracts';
import {
  DEFAULT_RANGE,
  spanOfRange,
  type DateRange,
} from '@/domain/history/date-range';
import type { Entry } from '@/domain/history/entries';
import { filterEntries } from '@/domain/history/filters';
import type { Medicine } from '@/domain/history/medicine';
import { totalsOf, type Totals } from '@/domain/history/totals';
import type { DateSpan } from '@/domain/shared/calendar';

import { useHousehold } from '../session/session-context';
import { useEntries, type LoadedEntries } from './use-entries';

export const EVERYONE = 'everyone';

export interface Filters {
  range: DateRange;
  /** A profile's id or `EVERYONE`. Null follows the profile chosen on Home. */
  member: string | null;
  medicines: readonly Medicine[];
  search: string;
}

export const NO_FILTERS: Filters = {
  range: DEFAULT_RANGE,
  member: null,
  medicines: [],
  search: '',
};

type Changes = Partial<Filters> | ((filters: Filters) => Partial<Filters>);

const withChanges = (filters: Filters, changes: Changes): Filters => ({
  ...filters,
  ...(typeof changes === 'function' ? changes(filters) : changes),
});

const FiltersContext = createContext<[Filters, Dispatch<Changes>]>([
  NO_FILTERS,
  () => undefined,
]);

/** Holds the filters that History, Spending and Statements share. They reset when someone's records go. */
export function HistoryFilters({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const household = useHousehold()
    .profiles.map((profile) => profile.id)
    .join();
  const [filters, change] = useReducer(withChanges, NO_FILTERS);
  const [lastHousehold, setLastHousehold] = useState(household);
  if (lastHousehold !== household) {
    setLastHousehold(household);
    if (!household.includes(lastHousehold)) change(NO_FILTERS);
  }
  return <FiltersContext value={[filters, change]}>{children}</FiltersContext>;
}

/** The profiles that a choice of member stands for. */
export function usePeople(member: string | null): readonly Profile[] {
  const { profiles, active } = useHousehold();
  return useMemo(
    () =>
      member === EVERYONE
        ? profiles
        : [profiles.find(({ id }) => id === member) ?? active],
    [member, profiles, active],
  );
}

export interface HistoryView extends LoadedEntries {
  filters: Filters;
  change: Dispatch<Changes>;
  people: readonly Profile[];
  span: DateSpan;
  shown: Entry[];
  totals: Totals;
}

export function useHistoryView(): HistoryView {
  const [filters, change] = useContext(FiltersContext);
  const { today } = useHousehold();
  const { member, range, medicines, search } = filters;
  const people = usePeople(member);
  const loaded = useEntries(people);
  const { entries } = loaded;
  const view = useMemo(() => {
    const span = spanOfRange(range, today);
    const shown = filterEntries(entries, {
      span,
      search,
      personIds: people.map(({ id }) => id),
      medicineKeys: medicines.map(({ key }) => key),
    });
    return { span, shown, totals: totalsOf(shown) };
  }, [entries, people, range, medicines, search, today]);
  return {
    ...loaded,
    ...view,
    people,
    filters,
    change,
  };
}

export const describePeople = (people: readonly Profile[]): string =>
  people.map((person) => person.firstName).join(', ');

export function describeNarrowing({ medicines, search }: Filters): string {
  return [
    medicines.map(({ name }) => name).join(', ') || 'All medicines',
    search.trim() && `matching “${search.trim()}”`,
  ]
    .filter(Boolean)
    .join(', ');
}
