import { EstimateDialog } from '../../components/debt/EstimateDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectStartingDebts } from '../../store/subjects/debts.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { estimateText } from '../../strings/estimate.js';

/**
 * "Borcumu hesapla", for Debt and Today.
 * @param {{ onClose: () => void }} props
 */
export function Estimator({ onClose }) {
  const { saveEstimate, answerOffer, confirmChange } = useActions();
  const { gender, mezhep } = useSelect(selectSettings);
  const startingDebts = useSelect(selectStartingDebts);
  return (
    <EstimateDialog
      isWoman={gender === 'female'}
      {...{ mezhep, startingDebts }}
      onSave={(prayers, fasts) => {
        answerOffer('estimate');
        confirmChange({ text: estimateText.saved, undo: saveEstimate(prayers, fasts) });
      }}
      onClose={onClose}
    />
  );
}
