import { useLocation, useSearchParams } from 'react-router';

/** The filters and the page cursor of a list, kept in the URL. */
export function useListParams() {
  const [searchParams, setSearchParams] = useSearchParams();
  // The API pages forward only, so the history entry holds the cursors of the pages before this one.
  const earlierCursors: string[] = useLocation().state?.earlierCursors ?? [];
  const cursor = searchParams.get('cursor') ?? undefined;

  function buildParams(changes: Record<string, string | undefined>): URLSearchParams {
    const params = new URLSearchParams(searchParams);
    for (const [name, value] of Object.entries(changes)) {
      if (value) params.set(name, value);
      else params.delete(name);
    }
    return params;
  }

  function showPage(pageCursor: string | undefined, cursors: string[]): void {
    setSearchParams(buildParams({ cursor: pageCursor }), { state: { earlierCursors: cursors } });
  }

  return {
    cursor,
    hasFilters: [...searchParams.keys()].some((name) => name !== 'cursor'),
    getText: (name: string) => searchParams.get(name) ?? undefined,
    /** Returns the parameter when it is a key of `options`. */
    getOption<Option extends string>(name: string, options: Record<Option, unknown>): Option | undefined {
      const value = searchParams.get(name) ?? '';
      return Object.hasOwn(options, value) ? (value as Option) : undefined;
    },
    setFilter: (name: string, value: string) =>
      setSearchParams(buildParams({ [name]: value, cursor: undefined }), { replace: true }),
    clearFilters: () => setSearchParams({}),
    showNextPage: (nextCursor: string) => showPage(nextCursor, [...earlierCursors, cursor ?? '']),
    showPreviousPage: () => showPage(earlierCursors.at(-1), earlierCursors.slice(0, -1)),
  };
}
