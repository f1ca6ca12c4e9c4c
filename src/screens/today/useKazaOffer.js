import { useActions, useSelect } from '../../store/hooks.js';
import { selectOfferedKaza } from '../../store/subjects/kazaOffers.js';
import { debtText } from '../../strings/debt.js';

/** The strip's "Öğle kazası da kıldım", while it is on offer. */
export function useKazaOffer() {
  const { addMakeUp, removeMakeUp, closeKazaOffer, readClock, confirmChange } = useActions();
  const prayer = useSelect(selectOfferedKaza);
  return (
    prayer && {
      label: debtText.alsoKaza(prayer),
      onPress() {
        const day = readClock();
        closeKazaOffer(prayer);
        if (addMakeUp(prayer, day) === 'recorded')
          confirmChange({
            text: debtText.addedKaza(prayer),
            undo: () => removeMakeUp(prayer, day),
          });
      },
    }
  );
}
