import { RAMAZAN } from '@ibadet/core/domain/calendar/hijri.js';
import { isFitreSeason } from '@ibadet/core/domain/fasting/alms.js';
import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useSelect } from '../../store/hooks.js';
import { selectAlms } from '../../store/subjects/alms.js';
import { almsText } from '../../strings/alms.js';
import { AlmsEditor } from './AlmsEditor.js';

/**
 * On Fasting: this Ramazan's fitre in its season, and fidye while there is, or may be, a fast to pay for.
 * @param {{ now: import('@ibadet/core/domain/calendar/hijri.js').HijriDate, owed: number }} props
 */
export function AlmsRows({ now, owed }) {
  const [opened, open] = useState(/** @type {'fitre' | 'fidye' | null} */ (null));
  const year = String(now.year);
  const fitre = useSelect(selectAlms).find(({ kind, id }) => kind === 'fitre' && id === year);
  return (
    <>
      {isFitreSeason(now) && (
        <LinkRow
          icon="hand-coin-outline"
          label={fitre ? almsText.title(fitre) : almsText.fitre.add}
          hint={fitre ? almsText.detail(fitre) : almsText.fitreHint}
          onPress={() => open('fitre')}
        />
      )}
      {(owed > 0 || now.month === RAMAZAN) && (
        <Button kind="plain" label={almsText.fidye.add} onPress={() => open('fidye')} />
      )}
      {opened && (
        <AlmsEditor
          kind={opened}
          id={opened === 'fitre' ? year : undefined}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}
