import { kindsDueIn } from '@ibadet/core/domain/debt/debts.js';
import { prayersDueIn } from '@ibadet/core/domain/settings/mezhep.js';
import { nameOfDebt } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { paperText } from '../../strings/paper.js';
import { cells, sheet } from './sheet.js';

const [BLOCKS, DAYS_A_BLOCK, MOST_FASTS] = [4, 30, 60];

const STYLE = `
  .owed td { font: 600 14pt Georgia, serif }
  .owed th { font-weight: 400 }
  .blocks { display: grid; grid-template-columns: repeat(${BLOCKS}, 1fr); gap: 5mm; align-items: start; font-size: 8pt }
  .blocks td { height: 6.2mm; padding: 0 }
  .fasts { display: grid; grid-template-columns: repeat(30, 1fr); row-gap: 1.6mm }
  i { display: block; width: 4.4mm; height: 4.4mm; margin: auto; border: 0.25mm solid #000; border-radius: 0.8mm }`;

const BOX = '<i></i>';

/**
 * What is owed, and a box for each of the next kazas.
 * @param {import('@ibadet/core/domain/debt/debts.js').Debts} debts
 * @param {import('@ibadet/core/domain/settings/mezhep.js').Mezhep} mezhep
 * @param {string} today
 */
export function kazaSheet(debts, mezhep, today) {
  const [kinds, prayers] = [kindsDueIn(mezhep), prayersDueIn(mezhep)];
  const dayCount = Math.min(
    Math.max(...prayers.map((prayer) => debts[prayer].owed)),
    BLOCKS * DAYS_A_BLOCK,
  );
  const rows = Array.from({ length: dayCount }, (_, index) => {
    const boxes = prayers.map((prayer) => `<td>${index < debts[prayer].owed ? BOX : ''}</td>`);
    return `<tr>${cells('td', [index + 1])}${boxes.join('')}</tr>`;
  });
  const head = `<tr>${cells('th', ['', ...prayers.map((prayer) => paperText.initials[prayer])])}</tr>`;
  const blocks = Array.from(
    { length: Math.ceil(dayCount / DAYS_A_BLOCK) },
    (_, block) =>
      `<table>${head}${rows.slice(block * DAYS_A_BLOCK, (block + 1) * DAYS_A_BLOCK).join('')}</table>`,
  );
  const fasts = debts.fast.owed;

  const body = [
    `<table class="owed"><tr>${cells('th', kinds.map(nameOfDebt))}</tr>`,
    `<tr>${cells(
      'td',
      kinds.map((kind) => formatCount(debts[kind].owed)),
    )}</tr></table>`,
    dayCount > 0 &&
      `<p>${paperText.boxes(BLOCKS * DAYS_A_BLOCK)}</p><div class="blocks">${blocks.join('')}</div>`,
    fasts > 0 &&
      `<h2>${paperText.fasts}${fasts > MOST_FASTS ? `, ${paperText.firstFasts(MOST_FASTS)}` : ''}</h2>`,
    `<div class="fasts">${BOX.repeat(Math.min(fasts, MOST_FASTS))}</div>`,
  ];
  return {
    name: paperText.fileName('kaza', today),
    html: sheet({
      title: paperText.kazaTitle,
      subtitle: paperText.asOf(today),
      style: STYLE,
      body: body.filter(Boolean).join(''),
      foot: paperText.enterLater,
    }),
  };
}
