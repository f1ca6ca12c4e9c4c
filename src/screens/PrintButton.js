import { Button } from '../components/ui/Button.js';
import { useActions } from '../store/hooks.js';
import { paperText } from '../strings/paper.js';
import { useOneAtATime } from './useOneAtATime.js';

/** A browser's print dialog opens a moment after it is asked for. */
const PAUSE_MS = 700;

/** A PDF to share on phones, and the print dialog in a browser.
 * @param {{ label: string, makePage: () => { name: string, html: string } }} props */
export function PrintButton({ label, makePage }) {
  const { printPage, showToast } = useActions();
  const print = useOneAtATime(async () => {
    if (!(await printPage(makePage()))) showToast({ text: paperText.failed, isError: true });
  }, PAUSE_MS);
  return <Button kind="plain" icon="printer-outline" label={label} onPress={print} />;
}
