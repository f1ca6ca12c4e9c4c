// One A4 page as HTML, in ink-saving black on white. Phones make a PDF of it, and a browser prints it.
import escape from 'escape-html';
import { common } from '../../strings/common.js';

const STYLE = `
  @page { size: A4; margin: 14mm }
  * { box-sizing: border-box }
  body { margin: 0; color: #000; font: 10pt/1.3 -apple-system, Roboto, 'Segoe UI', sans-serif }
  header { display: flex; align-items: baseline; justify-content: space-between; gap: 6mm; margin-bottom: 4mm;
    padding-bottom: 2mm; border-bottom: 0.5mm solid #14513C }
  h1 { margin: 0; color: #14513C; font: 600 18pt Georgia, serif }
  h2 { margin: 4mm 0 2mm; font-size: 10pt }
  p { margin: 3mm 0 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; text-align: center }
  footer b { white-space: nowrap }
  footer { display: flex; justify-content: space-between; gap: 6mm; margin-top: 4mm; color: #444; font-size: 8pt }`;

/**
 * @param {'th' | 'td'} tag
 * @param {(string | number)[]} texts
 */
export const cells = (tag, texts) =>
  texts.map((text) => `<${tag}>${escape(String(text))}</${tag}>`).join('');

/** @param {{ title: string, subtitle: string, style: string, body: string, foot: string }} parts Only `body` is HTML. */
export const sheet = ({ title, subtitle, style, body, foot }) =>
  `<!doctype html><html lang="tr"><head><meta charset="utf-8"><title>${escape(title)}</title>
<style>${STYLE}${style}</style></head><body>
<header><h1>${escape(title)}</h1><span>${escape(subtitle)}</span></header>${body}
<footer><span>${escape(foot)}</span><b>${common.appName}</b></footer></body></html>`;
