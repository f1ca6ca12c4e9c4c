import { ABROAD, centreOf } from '@ibadet/core/domain/places/places.js';
import { PROVINCES } from '@ibadet/core/domain/places/provinces.js';
import { useMemo } from 'react';
import { placeText } from '../../strings/places.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { CitySearch } from './CitySearch.js';
import { DistrictField } from './DistrictField.js';

/** @import { Place } from '@ibadet/core/domain/places/places.js' */

const CITIES = [
  { value: '', label: placeText.none },
  { value: ABROAD, label: placeText.abroad },
  ...PROVINCES.map(({ plate, name }) => ({ value: plate, label: name })),
];

/** A province and its district, or a city abroad.
 * @param {{ city: string | null, place: Place | null, onChoose: (city: string | null, place: Place | null) => void }} props */
export function PlaceFields({ city, place, onChoose }) {
  const centre = useMemo(() => centreOf(city), [city]);
  /** @param {Place} chosen */
  const choose = (chosen) => onChoose(city, chosen);
  return (
    <>
      <Field label={placeText.city} hint={city ? undefined : placeText.hint}>
        <Select
          label={placeText.city}
          options={CITIES}
          value={city ?? ''}
          onChange={(chosen) => onChoose(chosen || null, centreOf(chosen))}
        />
      </Field>
      {centre && <DistrictField centre={centre} place={place ?? centre} onChoose={choose} />}
      {city === ABROAD && <CitySearch place={place} onChoose={choose} />}
    </>
  );
}
