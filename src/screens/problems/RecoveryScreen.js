import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { common } from '../../strings/common.js';
import { problemText } from '../../strings/problems.js';

/** Shown after a render error. The store outlives it, queued writes included.
 * @param {import('react-error-boundary').FallbackProps} props */
export function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <ProblemPage
      title={problemText.crashTitle}
      body={problemText.crash}
      action={common.retry}
      onAction={resetErrorBoundary}
    />
  );
}
