import type { ReactElement } from 'react';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={100}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
