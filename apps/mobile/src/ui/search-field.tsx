import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

interface SearchFieldProps extends Omit<InputBoxProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            label="Limpar busca"
            icon={X}
            tone="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
