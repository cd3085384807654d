import { MAX_SEARCH_LENGTH } from '@nature-guide/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Field, IconButton } from '@/components/ui';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField(field: SearchFieldProps): ReactElement {
  const clear = (): void => field.onChangeText('');
  return (
    <Field
      {...field}
      glyph={Search}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        field.value !== '' && (
          <IconButton glyph={X} label="Clear search" className="-mr-3" onPress={clear} />
        )
      }
    />
  );
}
