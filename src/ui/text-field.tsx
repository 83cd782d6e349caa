import { useId, useState, type ReactElement } from 'react';

import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';
import { Column } from './layout';
import { tones } from './theme';
import { Txt } from './txt';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  hint?: string;
  error?: string;
}

/** A labeled input with its hint or error below it. A password gets a button that shows it. */
export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Txt look="strong">{label}</Txt>
      <InputBox
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        invalid={error !== undefined}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={`${revealed ? 'Hide' : 'Show'} what is typed`}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...props}
      />
      {note ? (
        <Txt
          id={noteId}
          look="detail"
          role={error ? 'alert' : undefined}
          color={error ? tones.bad.ink : undefined}
        >
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}
