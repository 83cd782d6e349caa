import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';

import type { Entry } from '@/domain/history/entries';
import { medicineOptions, searchFor } from '@/domain/history/filters';
import type { Medicine } from '@/domain/history/medicine';
import { countOf, dotted } from '@/domain/shared/wording';
import { Column, OptionRow, SearchField, Txt } from '@/ui';

import type { HistoryView } from './history-filters';

/** The sheet opens with what fits on the screen, and the rest follow. */
const LISTED_AT_FIRST = 6;
const MOST_LISTED = 40;

const MedicineRow = memo(function MedicineRow({
  medicine: { key, name },
  detail,
  checked,
  change,
}: {
  medicine: Medicine;
  detail: string;
  checked: boolean;
  change: HistoryView['change'];
}): ReactElement {
  return (
    <OptionRow
      kind="checkbox"
      label={name}
      detail={detail}
      checked={checked}
      onPress={() =>
        change(({ medicines }) => ({
          medicines: checked
            ? medicines.filter((other) => other.key !== key)
            : [...medicines, { key, name }],
        }))
      }
    />
  );
});

export const MedicineChoice = memo(function MedicineChoice({
  entries,
  chosen,
  change,
}: {
  entries: readonly Entry[];
  chosen: readonly Medicine[];
  change: HistoryView['change'];
}): ReactElement {
  const [search, setSearch] = useState('');
  const listed = useDeferredValue(MOST_LISTED, LISTED_AT_FIRST);
  const options = useMemo(() => medicineOptions(entries), [entries]);
  const matches = searchFor(search);
  const found = options.filter(({ name, otherNames }) =>
    matches([name, ...otherNames]),
  );
  return (
    <Column gap="s">
      <Txt look="strong">Medicine</Txt>
      <SearchField
        label="Find a medicine"
        value={search}
        onChangeText={setSearch}
      />
      {found.slice(0, listed).map((option) => (
        <MedicineRow
          key={option.key}
          medicine={option}
          detail={dotted(
            ...option.otherNames,
            `${countOf(option.fillCount, 'fill')} in all`,
          )}
          checked={chosen.some(({ key }) => key === option.key)}
          change={change}
        />
      ))}
      {found.length > MOST_LISTED && (
        <Txt look="detail">
          Search to find the other {found.length - MOST_LISTED}.
        </Txt>
      )}
      {found.length === 0 && (
        <Txt look="detail">No medicine in this history matches.</Txt>
      )}
    </Column>
  );
});
