import {MAX_SEARCH_LENGTH} from '@chalkspot/core/billing/schemas';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';

const DEBOUNCE_MS = 200;

interface Props {
  /** Receives the text after a pause in typing, or undefined when the search is closed. */
  onChange(search: string | undefined): void;
}

const InvoiceSearchField = ({onChange}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const submitSearch = useEffectEvent(onChange);
  useEffect(() => {
    const timeout = setTimeout(() => submitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return (
    <Input
      label={t('billing.list.search')}
      placeholder={t('billing.list.searchHint')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <IconButton
          icon="close"
          label={t('billing.list.closeSearch')}
          onPress={() => onChange(undefined)}
        />
      }
    />
  );
};

export default InvoiceSearchField;
