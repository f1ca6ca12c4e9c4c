import { ABROAD, PROVINCES } from '@ibadet/core/domain/prayer/provinces.js';
import { GENDERS } from '@ibadet/core/domain/settings/preferences.js';
import { profileText } from '../../strings/settings.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';

/** @import { Gender } from '@ibadet/core/domain/settings/preferences.js' */

const GENDER_CHOICES = GENDERS.map((value) => ({
  value,
  label: profileText.genders[value],
}));

const CITIES = [
  { value: '', label: profileText.noCity },
  ...PROVINCES.map(({ plate, name }) => ({ value: plate, label: name })),
  { value: ABROAD, label: profileText.abroad },
];

/**
 * @param {object} props
 * @param {Gender | null} props.gender
 * @param {string | null} props.city
 * @param {string} [props.genderError]
 * @param {(gender: Gender) => void} props.onGender
 * @param {(city: string | null) => void} props.onCity
 */
export function ProfileFields({ gender, city, genderError, onGender, onCity }) {
  return (
    <>
      <ChoiceField
        label={profileText.gender}
        hint={profileText.genderHint}
        error={genderError}
        choices={GENDER_CHOICES}
        value={gender}
        onChoose={onGender}
        minWidth="45%"
      />
      <Field label={profileText.city} hint={profileText.cityHint}>
        <Select
          label={profileText.city}
          options={CITIES}
          value={city ?? ''}
          onChange={(value) => onCity(value || null)}
        />
      </Field>
    </>
  );
}
