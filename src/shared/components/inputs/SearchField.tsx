import type { ReactElement } from 'react';
import { useLocalizer } from '../../i18n/LanguageContext';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactElement {
  const { t } = useLocalizer();
  return (
    <TextField
      isLabelHidden
      icon="search"
      label={t('common.search')}
      placeholder={t('common.search')}
      value={query}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChange}
      accessory={
        query !== '' && (
          <IconButton
            isPlain
            icon="x"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
