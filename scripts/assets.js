// Remakes the two subset fonts, the icons' names and the app icons.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { ARCH_PATH, starPath } from '../src/components/ui/motifs.js';
import { launchChromium } from '../tests/support/browser.js';

// Names from Material Design Icons.
const ICONS = `alert-circle-outline arrow-left book-open-page-variant-outline calendar-month-outline
  calendar-today cancel check check-all clock-alert-outline star-four-points check-bold checkbox-blank-outline checkbox-marked chevron-down
  chevron-left chevron-right close cog-outline help history hand-coin-outline plus receipt-text-outline timer-sand scale-balance information-outline menu
  moon-waning-crescent mosque-outline pause radiobox-blank radiobox-marked
  tray-arrow-down tray-arrow-up undo-variant weather-night weather-sunny weather-sunset-down weather-sunset-up
  white-balance-sunny minus chevron-up chart-box-outline calculator-variant-outline calendar-range bell-outline google sync
  map-marker-outline clock-outline pencil-outline printer-outline table-large lock-outline apple
  circle circle-outline circle-slice-2 circle-slice-3 circle-slice-5 circle-slice-6 circle-slice-7 dots-circle`.split(
  /\s+/,
);

const ICON_SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const LITERATA_SOURCE = 'node_modules/@expo-google-fonts/literata';
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const [GREEN, GOLD, CREAM] = ['#14513C', '#EBCB7B', '#FFFDF8'];

async function writeSubset(source, characters, target) {
  const options = { targetFormat: 'truetype', noLayoutClosure: true };
  writeFileSync(target, await subsetFont(readFileSync(source), characters, options));
}

const allGlyphs = JSON.parse(readFileSync(`${ICON_SOURCE}/glyphmaps/MaterialCommunityIcons.json`));
const glyphs = Object.fromEntries(ICONS.map((name) => [name, allGlyphs[name]]));
writeFileSync('assets/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
await writeSubset(
  `${ICON_SOURCE}/Fonts/MaterialCommunityIcons.ttf`,
  String.fromCodePoint(...Object.values(glyphs)),
  'assets/icons.ttf',
);
await writeSubset(
  `${LITERATA_SOURCE}/600SemiBold/Literata_600SemiBold.ttf`,
  `${ASCII}ÂâÇçĞğİıÎîÖöŞşÛûÜü’“”–`,
  'assets/literata.ttf',
);
copyFileSync(`${LITERATA_SOURCE}/LICENSE_FONT`, 'assets/literata-license.txt');

const drawIcon = (scale, ground) => `
  <svg viewBox="-200 -200 400 400" style="position: fixed; inset: 0; background: ${ground}">
    <g transform="scale(${scale}) translate(-100 -126)">
      <path d="${ARCH_PATH}" fill="none" stroke="${GOLD}" stroke-width="13" stroke-linejoin="round"/>
      <path d="${starPath(100, 142, 62)}" fill="${CREAM}"/>
      <path d="M76 143l17 17l32-36" fill="none" stroke="${GREEN}" stroke-width="13" stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;

const browser = await launchChromium();
for (const [name, size, svg] of [
  ['icon', 1024, drawIcon(1.08, GREEN)],
  ['adaptive-icon', 1024, drawIcon(0.72, 'none')],
  [
    'notification-icon',
    96,
    drawIcon(1.5, 'none')
      .replaceAll(GOLD, CREAM)
      .replace(/<path d="M76.*/, ''),
  ],
  ['../public/icon-192', 192, drawIcon(1.08, GREEN)],
  ['../public/icon-512', 512, drawIcon(0.95, GREEN)],
  ['favicon', 96, drawIcon(1.35, GREEN)],
]) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(svg);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
