import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Afterwards } from '../../components/frame/Afterwards.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { common } from '../../strings/common.js';

/** Asks before its screen is left with something typed and not saved.
 * @param {{ isUnsaved: boolean, title: string, body: string }} props */
export const LeaveGuard = ({ isUnsaved, ...words }) =>
  isUnsaved && (
    <Afterwards>
      <ActiveGuard {...words} />
    </Afterwards>
  );

/**
 * `usePreventRemove` redraws the whole navigator. In a component of its own, that can wait until the
 * key just typed is on screen.
 * @param {{ title: string, body: string }} words
 */
function ActiveGuard(words) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );
  usePreventRemove(true, ({ data }) => setExit(data.action));
  if (!exit) return null;
  return (
    <QuestionDialog
      {...words}
      answers={[{ label: common.confirm, onPress: () => navigation.dispatch(exit) }]}
      onClose={() => setExit(null)}
    />
  );
}
