import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Chip } from './chip';
import { Icon } from './icon';
import { ListRow } from './list-row';
import type { OptionValue, SingleChoiceProps } from './option';
import { getRowPosition } from './row-frame';
import { Sheet } from './sheet';

interface SelectChipProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** The sheet's title, and the chip's text while nothing is selected. */
  label: string;
  /** Replaces `label` on the chip, where the label already stands beside it. */
  placeholder?: string;
  /** Makes the choice optional, as in a filter: the sheet offers "Limpar". */
  onClear?: () => unknown;
}

/** A dropdown-style chip that opens its options in a sheet. */
export function SelectChip<Value extends OptionValue>({
  label,
  placeholder,
  options,
  value,
  onChange,
  onClear,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const valueText = selected?.label ?? placeholder;

  function selectValue(nextValue: Value) {
    setIsOpen(false);
    onChange(nextValue);
  }

  function clearValue() {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <>
      <Chip
        label={valueText ?? label}
        accessibilityLabel={valueText ? `${label}: ${valueText}` : label}
        selected={!!selected}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          headerAction={
            selected && onClear && <Button variant="plain" label="Limpar" onPress={clearValue} />
          }
        >
          <View role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
              <ListRow
                key={String(option.value)}
                {...getRowPosition(index, options.length)}
                role="radio"
                aria-checked={option === selected}
                title={option.label}
                icon={option.icon}
                disabled={option.disabled}
                trailing={option === selected && <Icon icon={Check} tone="accent" />}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
