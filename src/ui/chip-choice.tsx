import type { ReactElement } from 'react';

import { Chip } from './chip';
import { Row } from './layout';

interface ChipChoiceProps<Value> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few short options. */
export function ChipChoice<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
