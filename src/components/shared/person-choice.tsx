import type { ReactElement } from 'react';

import { fullName } from '@/domain/shared/wording';
import { ChipChoice } from '@/ui';

import { useHousehold } from '../session/session-context';

interface PersonChoiceProps {
  value: string;
  onChange: (value: string) => void;
  /** The value of an Everyone chip, to offer one. */
  everyone?: string;
}

export function PersonChoice({
  value,
  onChange,
  everyone,
}: PersonChoiceProps): ReactElement {
  const { profiles } = useHousehold();
  const options = profiles.map((profile) => {
    const shared = profiles.some(
      (other) => other !== profile && other.firstName === profile.firstName,
    );
    return {
      value: profile.id,
      label:
        profile.scope === 'self'
          ? 'Me'
          : shared
            ? fullName(profile)
            : profile.firstName,
    };
  });
  if (everyone && profiles.length > 1)
    options.push({ value: everyone, label: 'Everyone' });
  return (
    <ChipChoice
      label="Member"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
