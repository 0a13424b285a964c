import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';
import { Text } from './text';

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'invalid'> {
  value: string;
  /** Shows a counter near this length. Pasted text is never truncated: the schema rejects it. */
  maxLength?: number;
}

export function TextField({
  hideLabel,
  hint,
  error,
  maxLength = Infinity,
  secureTextEntry,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = [...inputProps.value].length;
  const revealButton = secureTextEntry && (
    <IconButton
      label={isRevealed ? 'Ocultar senha' : 'Mostrar senha'}
      icon={isRevealed ? EyeOff : Eye}
      tone="muted"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={inputProps.label} hideLabel={hideLabel} hint={hint} error={error}>
      <InputBox
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        invalid={!!error}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={trailing ?? revealButton}
      />
      {characterCount >= maxLength * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          tone={characterCount > maxLength ? 'error' : 'muted'}
          align="right"
        >{`${characterCount}/${maxLength}`}</Text>
      )}
    </Field>
  );
}
