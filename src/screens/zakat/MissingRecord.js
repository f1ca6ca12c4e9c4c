import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { assetText } from '../../strings/assets.js';

/**
 * For an address whose asset or calculation is gone.
 * @param {{ onBack: () => void }} props
 */
export function MissingRecord({ onBack }) {
  return (
    <ProblemPage
      title={assetText.missingTitle}
      body={assetText.missing}
      action={assetText.backToZakat}
      onAction={onBack}
    />
  );
}
