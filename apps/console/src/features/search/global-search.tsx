import { searchOpsRecordsOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useCombobox } from 'downshift';
import { useEffect, useRef, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { useDebounce } from 'use-debounce';

import { getErrorMessage } from '@/api/errors';
import { MAX_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS, TextField, TwoLineText } from '@/components';
import popover from '@/components/popover.module.css';

import styles from './global-search.module.css';
import { buildSearchOptions } from './search-results';

const SEARCH_LABEL = 'Search jobs, people and plates';

function useSearchShortcut() {
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      if (event.key !== 'k' || !(event.metaKey || event.ctrlKey)) return;
      event.preventDefault();
      inputRef.current?.focus();
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, []);
  return inputRef;
}

export function GlobalSearch() {
  const navigate = useNavigate();
  const inputRef = useSearchShortcut();
  const [inputValue, setInputValue] = useState('');
  const text = inputValue.trim();
  const [q] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  const query = useQuery({ ...searchOpsRecordsOptions({ query: { q } }), enabled: q !== '' });
  const options = text ? buildSearchOptions(text, query.data) : [];

  const { isOpen, getInputProps, getMenuProps, getItemProps } = useCombobox({
    items: options,
    inputValue,
    selectedItem: null,
    defaultHighlightedIndex: 0,
    itemToString: () => '',
    onStateChange: ({ type, selectedItem }) => {
      // Downshift also selects the highlighted option on Tab, which must not leave the page.
      if (!selectedItem || type === useCombobox.stateChangeTypes.InputBlur) return;
      setInputValue('');
      void navigate(selectedItem.path);
    },
  });

  const inputProps = getInputProps({
    ref: inputRef,
    'aria-label': SEARCH_LABEL,
    onChange: ({ currentTarget }) => setInputValue(currentTarget.value),
  });

  function getNotice(): string | undefined {
    if (query.error) return getErrorMessage(query.error);
    if (!query.data) return 'Searching…';
    return options.length === 1 ? 'No job, person or plate matches.' : undefined;
  }

  return (
    <div className={styles.search} role="search">
      <TextField
        isLabelHidden
        icon={IoSearchOutline}
        placeholder={SEARCH_LABEL}
        maxLength={MAX_SEARCH_LENGTH}
        aria-keyshortcuts="Control+K Meta+K"
        {...inputProps}
        label={SEARCH_LABEL}
      />
      <div className={`${popover.panel} ${styles.results}`} hidden={!isOpen || !text}>
        <ul {...getMenuProps({ 'aria-label': 'Search results' })}>
          {options.map((option, index) => (
            <li key={option.path} className={popover.item} {...getItemProps({ item: option, index })}>
              <option.icon />
              <TwoLineText title={option.title} caption={option.caption} />
              <span className={styles.trailing}>{option.trailing}</span>
            </li>
          ))}
        </ul>
        <p className={styles.notice} role="status">
          {text && getNotice()}
        </p>
      </div>
    </div>
  );
}
