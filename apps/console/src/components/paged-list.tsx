import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, useState, type ReactNode } from 'react';
import { IoChevronBack, IoChevronForward, IoSearchOutline } from 'react-icons/io5';
import { useDebouncedCallback } from 'use-debounce';

import { Button } from './button';
import { TextField } from './fields';
import styles from './paged-list.module.css';
import { EmptyState, QueryState, Skeleton } from './states';
import { useListParams } from './use-list-params';

export const SEARCH_DEBOUNCE_MS = 250;
export const MAX_SEARCH_LENGTH = 100;

type PagedListProps<Item> = {
  query: UseQueryResult<{ items: Item[]; nextCursor: string | null }, unknown>;
  /** Shown when the list is empty without a filter. */
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
};

export function PagedList<Item>({ query, emptyState, children }: PagedListProps<Item>) {
  const { cursor, hasFilters, clearFilters, showNextPage, showPreviousPage } = useListParams();
  const noMatchState = (
    <EmptyState
      title="Nothing matches"
      message="Try other filters, or clear them."
      action={<Button onClick={clearFilters}>Clear filters</Button>}
    />
  );

  return (
    <QueryState query={query} skeleton={<Skeleton height={54} rowCount={8} />}>
      {({ items, nextCursor }) => (
        <>
          {/* The key returns the scroll position to the top on another page. */}
          <Fragment key={cursor}>
            {items.length > 0 ? children(items) : hasFilters ? noMatchState : emptyState}
          </Fragment>
          {(cursor || nextCursor) && (
            <nav className={styles.pagination} aria-label="Pages">
              <Button isSmall icon={IoChevronBack} disabled={!cursor} onClick={showPreviousPage}>
                Previous
              </Button>
              <Button
                isSmall
                disabled={!nextCursor}
                onClick={() => nextCursor && !query.isPlaceholderData && showNextPage(nextCursor)}
              >
                Next
                <IoChevronForward />
              </Button>
            </nav>
          )}
        </>
      )}
    </QueryState>
  );
}

export function FilterRow({ children }: { children: ReactNode }) {
  return <div className={styles.filters}>{children}</div>;
}

/** Edits the `q` parameter once typing pauses. */
export function SearchFilter({ label, placeholder }: { label: string; placeholder: string }) {
  const { getText, setFilter } = useListParams();
  // Held only while the field has focus, so that the URL shows through when something else changes it.
  const [draft, setDraft] = useState<string>();
  const applyText = useDebouncedCallback((text: string) => setFilter('q', text), SEARCH_DEBOUNCE_MS);

  return (
    <div className={styles.search}>
      <TextField
        type="search"
        label={label}
        isLabelHidden
        icon={IoSearchOutline}
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        value={draft ?? getText('q') ?? ''}
        onChange={({ target }) => {
          setDraft(target.value);
          applyText(target.value);
        }}
        onBlur={() => {
          applyText.flush();
          setDraft(undefined);
        }}
      />
    </div>
  );
}
