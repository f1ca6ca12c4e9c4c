import { DialogActions } from './DialogActions.js';
import { Text } from './Text.js';

/** Takes a form's place in its dialog, to ask before saving. "Vazgeç" goes back to the form.
 * @param {{ children: string, onConfirm: () => void, onCancel: () => void }} props */
export function SecondThought({ children, ...handlers }) {
  return (
    <>
      <Text variant="lead" tone="onSurfaceVariant">
        {children}
      </Text>
      <DialogActions {...handlers} />
    </>
  );
}
