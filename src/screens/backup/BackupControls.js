import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { JoinDialog } from '../../components/backup/JoinDialog.js';
import { Field } from '../../components/forms/Field.js';
import { Button } from '../../components/ui/Button.js';
import { Row } from '../../components/ui/Row.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { previewJoin } from '../../store/subjects/joinPreview.js';
import { backupText } from '../../strings/backup.js';
import { nameKeys } from '../../strings/problems.js';
import { useOneAtATime } from '../useOneAtATime.js';
import { AcceptPartial } from './AcceptPartial.js';
import { useFileOffer } from './useFileOffer.js';

/**
 * @import { Backup } from '@ibadet/core/journal/backupFile.js'
 * @import { JoinAnswer } from '../../store/subjects/joinPreview.js'
 */

const WHERE_KEPT = Platform.OS === 'web' ? backupText.keptInBrowser : backupText.keptOnPhone;

const LOAD_RESULTS = {
  loaded: { status: backupText.loaded },
  unsaved: { error: backupText.loadedUnsaved },
  noRoom: { error: backupText.noRoom },
};

/** Saving and loading the backup file, in Settings and in the guide.
 * @param {{ loadOnly?: boolean }} props */
export function BackupControls({ loadOnly }) {
  const actions = useActions();
  const whereKept = isSignedIn(useSelect(selectAccount)) ? backupText.alsoInCloud : WHERE_KEPT;
  const [picked, setPicked] = useState(/** @type {Backup | null} */ (null));
  const { result, setResult, offer } = useFileOffer({
    failed: backupText.saveFailed,
    partial: backupText.savedPartial,
  });

  const pick = useOneAtATime(async () => {
    setResult(null);
    const file = await actions.pickBackup();
    if (file?.cause) setResult({ error: backupText.refusals[file.cause] });
    else if (file) setPicked(file.value);
  });

  /**
   * @param {Backup} backup
   * @param {JoinAnswer} answer
   */
  async function load(backup, answer) {
    setPicked(null);
    setResult(LOAD_RESULTS[await actions.loadBackup(backup, answer)]);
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
              onPress={() => offer(actions.offerBackup)}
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
      {!loadOnly && <AcceptPartial />}
      {picked && (
        <LivePreview
          backup={picked}
          onConfirm={(answer) => load(picked, answer)}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}

/** Follows the journal, which midnight or another tab may change while the question is open.
 * @param {{ backup: Backup, onConfirm: (answer: JoinAnswer) => void, onClose: () => void }} props */
function LivePreview({ backup, ...handlers }) {
  const state = useSelect((current) => current);
  const preview = useMemo(() => previewJoin(state, backup.pages), [state, backup]);
  const warnings = [
    ...(backup.isPartial ? [backupText.partialFile] : []),
    ...(backup.damagedKeys.length > 0 ? [backupText.damaged(nameKeys(backup.damagedKeys))] : []),
  ];
  const words = {
    title: backupText.loadTitle,
    contents: backupText.contents(backupText.inFile(backup.savedOn), preview.summary),
    other: backupText.inBackup,
  };
  return <JoinDialog {...{ preview, words, warnings }} mayBringBack {...handlers} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 10 } });
