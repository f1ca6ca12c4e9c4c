import { useState } from 'react';
import { common } from '../../strings/common.js';
import { Button } from './Button.js';
import { QuestionDialog } from './QuestionDialog.js';

/**
 * A quiet button that acts only after "Onayla".
 * @param {Pick<Parameters<typeof Button>[0], 'label' | 'icon'> & { question: { title: string, body: string }, onConfirm: () => void }} props
 */
export function AskingButton({ question, onConfirm, ...button }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <QuestionDialog
          {...question}
          answers={[{ label: common.confirm, onPress: onConfirm }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
