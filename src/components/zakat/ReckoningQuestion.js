import { formatMoney } from '../../strings/amounts.js';
import { questionText, yearText, zakatText } from '../../strings/zakat.js';
import { OptionDialog } from '../forms/OptionDialog.js';
import { DebtsDialog } from './DebtsDialog.js';

/** @import { Answers, Question } from '@ibadet/core/domain/zakat/reckoning.js' */

/**
 * One of the questions that "Hesapla" asks before it saves.
 * @param {object} props
 * @param {Question} props.question
 * @param {import('@ibadet/core/domain/zakat/assessment.js').Method | null} props.method The one chosen before.
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriCalendar} props.calendar
 * @param {(answers: Answers) => void} props.onAnswer
 * @param {() => void} props.onClose
 */
export function ReckoningQuestion({ question, method, calendar, onAnswer, onClose }) {
  switch (question.kind) {
    case 'year': {
      const { hints, ...words } = questionText.year;
      const options = question.choices.map((value, place) => ({
        value,
        label: yearText.name(value, calendar),
        hint: hints[place],
      }));
      return (
        <OptionDialog
          {...words}
          options={options}
          onConfirm={(year) => onAnswer({ year })}
          onClose={onClose}
        />
      );
    }
    case 'debts': {
      const { title, body } = questionText.debts;
      return (
        <DebtsDialog
          question={{ title, body: body(question.debts, question.debtsOn) }}
          current={question.debts}
          onSave={(debts) => onAnswer({ debts })}
          onClose={onClose}
        />
      );
    }
    case 'method': {
      const { title, body, due, details } = questionText.method;
      const options = /** @type {const} */ (['nisabYear', 'ownYear']).map((value) => ({
        value,
        label: zakatText.methods[value],
        hint: due(question.results[value].sums.due),
        detail: [details[value], zakatText.whyNothingDue(question.results[value])].join(' ').trim(),
      }));
      return (
        <OptionDialog
          {...{ title, body, options, onClose }}
          initial={method}
          onConfirm={(chosen) => onAnswer({ method: chosen })}
        />
      );
    }
    case 'due': {
      const { year, due } = question;
      const words = questionText.due;
      return (
        <OptionDialog
          title={words.title}
          body={words.body(yearText.shortName(year.begunOn, calendar), year.paid)}
          options={[
            {
              value: /** @type {const} */ ('kept'),
              label: formatMoney(year.due),
              hint: words.kept(year.dueOn),
            },
            { value: /** @type {const} */ ('new'), label: formatMoney(due), hint: words.new },
          ]}
          onConfirm={(chosen) => onAnswer({ due: chosen })}
          onClose={onClose}
        />
      );
    }
  }
}
