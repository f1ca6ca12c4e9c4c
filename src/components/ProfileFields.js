import { ABROAD, PROVINCES } from '../domain/provinces.js';
import { profileText } from '../strings.js';
import { ChoiceField } from './ChoiceField.js';
import { Field } from './Field.js';
import { Select } from './Select.js';

/** @import { Gender } from '../domain/prayers.js' */

const GENDERS = /** @type {const} */ (['male', 'female']).map((value) => ({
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
        choices={GENDERS}
        value={gender}
        onChoose={onGender}
        basis="40%"
      />
      <Field label={profileText.city}>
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
