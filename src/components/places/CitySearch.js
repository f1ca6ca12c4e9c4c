import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { common } from '../../strings/common.js';
import { placeText } from '../../strings/places.js';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { Button } from '../ui/Button.js';
import { PlaceButtons } from './PlaceButtons.js';
import { useLoaded } from './useLoaded.js';

/** @import { Place } from '@ibadet/core/domain/places/places.js' */

async function loadSearch() {
  const { readCities, searchCities } = await import('@ibadet/core/domain/places/cities.js');
  const cities = readCities();
  return (/** @type {string} */ typed) => searchCities(cities, typed);
}

/** @param {{ place: Place | null, onChoose: (place: Place) => void }} props */
export function CitySearch({ place, onChoose }) {
  const { loaded: search, retry } = useLoaded(loadSearch);
  const [typed, setTyped] = useState('');
  const found = useMemo(() => search?.(typed), [search, typed]);
  const notFound = found?.cause === 'none' ? placeText.noMatch : undefined;

  /** @param {Place} chosen */
  function choose(chosen) {
    Keyboard.dismiss();
    setTyped('');
    onChoose(chosen);
  }

  return (
    <Field
      label={placeText.search}
      hint={found?.value ? undefined : placeText.searchHint}
      error={retry ? placeText.notLoaded : notFound}
      status={place && !typed ? placeText.chosen(placeText.fullName(place)) : undefined}
    >
      <TextBox
        forWords
        aria-label={placeText.search}
        autoCorrect={false}
        value={typed}
        invalid={Boolean(notFound)}
        onChangeText={setTyped}
        onSubmitEditing={() => found?.value?.length === 1 && choose(found.value[0])}
      />
      {found?.value && (
        <PlaceButtons places={found.value} icon="map-marker-outline" onChoose={choose} />
      )}
      {retry && <Button kind="tonal" label={common.retry} onPress={retry} />}
    </Field>
  );
}
