import { GENDERS } from '@ibadet/core/domain/settings/preferences.js';
import { profileText } from '../../strings/settings.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { PlaceFields } from '../places/PlaceFields.js';

/** @import { Gender } from '@ibadet/core/domain/settings/preferences.js' */

const GENDER_CHOICES = GENDERS.map((value) => ({
  value,
  label: profileText.genders[value],
}));

/**
 * @param {object} props
 * @param {Gender | null} props.gender
 * @param {string | null} props.city
 * @param {Parameters<typeof PlaceFields>[0]['place']} props.place
 * @param {string} [props.genderError]
 * @param {(gender: Gender) => void} props.onGender
 * @param {Parameters<typeof PlaceFields>[0]['onChoose']} props.onPlace
 */
export function ProfileFields({ gender, city, place, genderError, onGender, onPlace }) {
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
      <PlaceFields {...{ city, place }} onChoose={onPlace} />
    </>
  );
}
