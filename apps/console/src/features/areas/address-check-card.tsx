import { suggestPlacesOptions, type Place } from '@longbed/api-client';
import { joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import { useDebounce } from 'use-debounce';

import {
  ButtonRow,
  Card,
  MAX_SEARCH_LENGTH,
  Pill,
  QueryState,
  SEARCH_DEBOUNCE_MS,
  Skeleton,
  Stack,
  Text,
  TextField,
} from '@/components';

const OUT_OF_AREA_LABEL = 'Not in our area yet';

export function AddressCheckCard({ onSelect }: { onSelect: (place: Place) => void }) {
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const query = useQuery({ ...suggestPlacesOptions({ query: { q } }), enabled: q !== '' });

  return (
    <Card title="Try an address">
      <TextField
        type="search"
        label="Address or store"
        isLabelHidden
        icon={IoLocationOutline}
        placeholder="Address or store"
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      {q && (
        <QueryState query={query} skeleton={<Skeleton height={44} rowCount={2} />}>
          {({ items, isOutOfArea }) => (
            <Stack gap={0}>
              {items.length === 0 && (
                <Text tone="neutral">{isOutOfArea ? OUT_OF_AREA_LABEL : 'No address matches.'}</Text>
              )}
              {items.map((place) => (
                <ButtonRow
                  key={place.placeId}
                  title={place.label}
                  caption={joinDetails(place.neighborhood, place.isApproximate && 'Approximate')}
                  trailing={
                    place.inServiceArea ? (
                      <Pill tone="success" label="In area" />
                    ) : (
                      <Pill tone="warning" label={OUT_OF_AREA_LABEL} />
                    )
                  }
                  onClick={() => onSelect(place)}
                />
              ))}
            </Stack>
          )}
        </QueryState>
      )}
    </Card>
  );
}
