import { useMemo } from 'react';
import { common } from '../../strings/common.js';
import { placeText } from '../../strings/places.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { Button } from '../ui/Button.js';
import { useLoaded } from './useLoaded.js';

/** @import { Place } from '@ibadet/core/domain/places/places.js' */

const loadDistricts = () => import('@ibadet/core/domain/places/districts.js');

/** @param {{ centre: Place, place: Place, onChoose: (place: Place) => void }} props */
export function DistrictField({ centre, place, onChoose }) {
  const { loaded, retry } = useLoaded(loadDistricts);
  const districts = useMemo(
    () => loaded?.districtsOf(centre) ?? (place.region ? [place] : []),
    [loaded, centre, place],
  );
  return (
    <Field
      label={placeText.district}
      hint={placeText.districtHint}
      error={retry && placeText.notLoaded}
    >
      {retry ? (
        <Button kind="tonal" label={common.retry} onPress={retry} />
      ) : (
        <Select
          label={placeText.district}
          options={[
            { value: '', label: placeText.centre },
            ...districts.map(({ name }) => ({ value: name, label: name })),
          ]}
          value={place.region ? place.name : ''}
          onChange={(chosen) => onChoose(districts.find(({ name }) => name === chosen) ?? centre)}
        />
      )}
    </Field>
  );
}
