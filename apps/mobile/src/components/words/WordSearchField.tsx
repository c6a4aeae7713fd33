import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';

interface WordSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function WordSearchField({ query, onChange }: WordSearchFieldProps): ReactNode {
  return (
    <InputBox
      label="Search words"
      placeholder="Thai, romanisation or meaning"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={20} color="tertiary" />}
      trailing={
        query !== '' && (
          <IconButton icon={X} label="Clear search" color="tertiary" onPress={() => onChange('')} />
        )
      }
    />
  );
}
