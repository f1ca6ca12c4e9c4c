import { Message } from '../components/Message.js';
import { common, problemText } from '../strings.js';

/** Shown after a render error. The store outlives it, queued writes included.
 * @param {import('react-error-boundary').FallbackProps} props */
export function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Message
      title={problemText.crashTitle}
      body={problemText.crash}
      action={common.retry}
      onAction={resetErrorBoundary}
    />
  );
}
