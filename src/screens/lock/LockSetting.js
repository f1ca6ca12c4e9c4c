import { useState } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectHasLock } from '../../store/subjects/lock.js';
import { lockText } from '../../strings/lock.js';

export function LockSetting() {
  const { turnLockOn, turnLockOff } = useActions();
  const hasLock = useSelect(selectHasLock);
  const [lacksScreenLock, setLacksScreenLock] = useState(false);

  const turnOn = async () =>
    setLacksScreenLock((await turnLockOn(lockText.words)) === 'noScreenLock');

  return (
    <>
      <SwitchRow
        label={lockText.label}
        hint={lockText.hint}
        on={hasLock}
        onChange={hasLock ? turnLockOff : turnOn}
      />
      {lacksScreenLock && <InlineNote kind="error">{lockText.needsScreenLock}</InlineNote>}
    </>
  );
}
