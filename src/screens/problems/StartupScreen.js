import { ActivityIndicator } from 'react-native';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { usePalette } from '../../components/theme.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { common } from '../../strings/common.js';
import { problemText } from '../../strings/problems.js';

/** Stands in for the routes until the journal has been read. */
export function StartupScreen() {
  const { load, loadWithoutForgotten } = useActions();
  const palette = usePalette();
  const failure = useSelect((state) => (state.status === 'failed' ? state.readFailure : null));
  if (failure) {
    const way =
      failure.cause === 'keysForgotten'
        ? {
            body: problemText.keysForgotten,
            action: problemText.openWithout,
            onAction: loadWithoutForgotten,
          }
        : { body: problemText.readFailed, action: common.retry, onAction: load };
    return <ProblemPage title={problemText.readFailedTitle} {...way} />;
  }
  return (
    <ActivityIndicator
      aria-label={common.loading}
      color={palette.primary}
      style={{ flex: 1, backgroundColor: palette.background }}
    />
  );
}
