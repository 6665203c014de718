import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  /** The name that screen readers announce. The default is "Search". */
  label?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Input
      role="searchbox"
      aria-label={label ?? t('actions.search')}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder ?? t('actions.search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
