import { ABROAD } from '@ibadet/core/domain/places/places.js';
import { useState } from 'react';
import { Field } from '../../components/forms/Field.js';
import { PlaceButtons } from '../../components/places/PlaceButtons.js';
import { PlaceFields } from '../../components/places/PlaceFields.js';
import { Button } from '../../components/ui/Button.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectDevicePlaces, selectPlace } from '../../store/subjects/place.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { common } from '../../strings/common.js';
import { placeText } from '../../strings/places.js';

/** Each choice is saved at once, and one that leaves nothing more to choose closes it.
 * @param {{ onClose: () => void }} props */
export function PlaceDialog({ onClose }) {
  const { setCity } = useActions();
  const { city } = useSelect(selectSettings);
  const place = useSelect(selectPlace);
  // As they were at the opening, so that the pickers stay where they are.
  const [recent] = useState(useSelect(selectDevicePlaces).recent);

  return (
    <Dialog isAtTop title={placeText.title} onClose={onClose}>
      {recent.length > 0 && (
        <Field label={placeText.recent}>
          <PlaceButtons
            places={recent}
            icon="history"
            onChoose={(chosen) => {
              setCity(chosen.city, chosen);
              onClose();
            }}
          />
        </Field>
      )}
      <PlaceFields
        {...{ city, place }}
        onChoose={(chosenCity, chosen) => {
          setCity(chosenCity, chosen);
          if (chosen?.city === ABROAD) onClose();
        }}
      />
      <Button label={common.done} onPress={onClose} />
    </Dialog>
  );
}
