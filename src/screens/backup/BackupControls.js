import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { JoinDialog } from '../../components/backup/JoinDialog.js';
import { Field } from '../../components/forms/Field.js';
import { Button } from '../../components/ui/Button.js';
import { Row } from '../../components/ui/Row.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { previewBackup } from '../../store/subjects/backup.js';
import { backupText } from '../../strings/backup.js';
import { nameKeys } from '../../strings/problems.js';
import { useOneAtATime } from '../useOneAtATime.js';

/**
 * @import { Backup } from '@ibadet/core/journal/backupFile.js'
 * @import { Side } from '@ibadet/core/journal/meeting.js'
 */

/** @typedef {{ status?: string, error?: string }} Result */

/** A download is over at once, so without a pause a double tap would start two. */
const DOWNLOAD_PAUSE_MS = 700;

const WHERE_KEPT = Platform.OS === 'web' ? backupText.keptInBrowser : backupText.keptOnPhone;

/** Saving and loading the backup file, in Settings and in the guide.
 * @param {{ loadOnly?: boolean }} props */
export function BackupControls({ loadOnly }) {
  const actions = useActions();
  const whereKept = isSignedIn(useSelect(selectAccount)) ? backupText.alsoInCloud : WHERE_KEPT;
  const [picked, setPicked] = useState(/** @type {Backup | null} */ (null));
  const [result, setResult] = useState(/** @type {Result | null} */ (null));

  const save = useOneAtATime(async () => {
    setResult(null);
    const name = await actions.saveBackup();
    if (!name) setResult({ error: backupText.saveFailed });
    // A share sheet does not tell whether the user went on to save the file.
    else if (Platform.OS === 'web') setResult({ status: backupText.downloading(name) });
  }, DOWNLOAD_PAUSE_MS);

  const pick = useOneAtATime(async () => {
    setResult(null);
    const file = await actions.pickBackup();
    if (file?.cause) setResult({ error: backupText.refusals[file.cause] });
    else if (file) setPicked(file.value);
  });

  /** @param {Backup} backup @param {Side | undefined} side */
  async function load(backup, side) {
    setPicked(null);
    const isStored = await actions.loadBackup(backup, side);
    setResult(isStored ? { status: backupText.loaded } : { error: backupText.loadedUnsaved });
  }

  return (
    <>
      <Field
        label={loadOnly ? backupText.file : backupText.heading}
        hint={loadOnly ? backupText.fileHint : whereKept}
        hintLines={loadOnly ? 2 : 3}
        {...result}
      >
        <Row>
          {!loadOnly && (
            <Button
              kind="tonal"
              icon="tray-arrow-down"
              label={backupText.save}
              onPress={save}
              style={styles.button}
            />
          )}
          <Button
            kind="tonal"
            icon="tray-arrow-up"
            label={backupText.load}
            onPress={pick}
            style={styles.button}
          />
        </Row>
      </Field>
      {picked && (
        <LivePreview
          backup={picked}
          onConfirm={(side) => load(picked, side)}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}

/** Follows the journal, which midnight or another tab may change while the question is open.
 * @param {{ backup: Backup, onConfirm: (side: Side | undefined) => void, onClose: () => void }} props */
function LivePreview({ backup, ...handlers }) {
  const state = useSelect((current) => current);
  const preview = useMemo(() => previewBackup(state, backup), [state, backup]);
  const damagedParts = backup.damagedKeys.length > 0 ? nameKeys(backup.damagedKeys) : null;
  const words = {
    title: backupText.loadTitle,
    contents: backupText.contents(backupText.inFile(backup.savedOn), preview.summary),
    merges: backupText.merges,
    other: backupText.inBackup,
  };
  return <JoinDialog preview={preview} words={words} damagedParts={damagedParts} {...handlers} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 10 } });
