import { MAX_QUERY_LENGTH } from '../../domain/search';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from './Button';
import { TextField } from './TextField';

export function SearchField({ label, placeholder = label, value, onChangeText }) {
  const { t } = useLocale();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      icon="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={{ paddingRight: 0 }}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
