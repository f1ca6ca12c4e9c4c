import { View, useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme.js';
import { ARCH_PATH, starPath } from '../ui/motifs.js';

/** @typedef {'prayer' | 'debt' | 'fasting' | 'zakat' | 'calendar' | 'backup'} Scene */
/** @typedef {{ gold: string, cream: string }} Inks */

/** @param {number} count */
const range = (count) => Array.from({ length: count }, (_, index) => index);

/**
 * A point on a circle, `turn` being the share of a full turn from the top.
 * @param {number} turn
 * @param {number} radius
 * @param {number} y
 */
const around = (turn, radius, y) => ({
  cx: 100 + radius * Math.sin(turn * 2 * Math.PI),
  cy: y - radius * Math.cos(turn * 2 * Math.PI),
});

/**
 * @param {string} ink
 * @param {boolean} filled
 */
const bead = (ink, filled) => ({ fill: filled ? ink : 'none', stroke: ink, strokeWidth: 1.5 });

/** @type {Record<Scene, (inks: Inks) => import('react').ReactNode>} */
const SCENES = {
  // The five times along the sun's path.
  prayer: ({ gold, cream }) => (
    <>
      {range(5).map((time) => (
        <Circle key={time} {...around((time - 2) / 9, 58, 168)} r={11} {...bead(gold, time < 3)} />
      ))}
      <Path
        d="M30 186H170M54 198H146M80 210H120"
        stroke={cream}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d="M85 162l11 11l20-24"
        fill="none"
        stroke={cream}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  // Prayer beads, counted off.
  debt: ({ gold, cream }) => (
    <>
      {range(21).map((index) => (
        <Circle
          key={index}
          {...around(0.5 + index / 21, 46, 132)}
          r={5.5}
          {...bead(gold, index < 14)}
        />
      ))}
      <Path
        d="M100 185v14M100 199l-7 17M100 199v19M100 199l7 17"
        stroke={cream}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  ),
  // A crescent in a month that is filling up.
  fasting: ({ gold, cream }) => (
    <>
      {range(29).map((index) => (
        <Circle key={index} {...around(index / 29, 58, 148)} r={3.4} {...bead(cream, index < 20)} />
      ))}
      <Path d="M108 117A32 32 0 1 0 130 160A26 26 0 0 1 108 117Z" fill={gold} />
    </>
  ),
  // Forty coins, one of them set apart.
  zakat: ({ gold, cream }) =>
    range(40).map((index) => (
      <Circle
        key={index}
        cx={40.5 + (index % 8) * 17}
        cy={124 + Math.floor(index / 8) * 19}
        r={6}
        {...bead(index === 39 ? cream : gold, index === 39)}
      />
    )),
  calendar: ({ gold, cream }) =>
    range(28).map((index) => (
      <Rect
        key={index}
        x={32 + (index % 7) * 20}
        y={116 + Math.floor(index / 7) * 23}
        width={15}
        height={18}
        rx={4}
        {...bead(index === 17 ? cream : gold, index <= 17 && index !== 9)}
      />
    )),
  // A notebook, and an arrow that brings it in.
  backup: ({ gold, cream }) => (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M100 168C86 157 64 155 46 160V204C64 199 86 201 100 212C114 201 136 199 154 204V160C136 155 114 157 100 168V212"
        stroke={gold}
        strokeWidth={3}
      />
      <Path d="M100 98v46M85 130l15 15l15-15" stroke={cream} strokeWidth={5} />
    </G>
  ),
};

/** @param {{ scene: Scene }} props */
export function GuidePicture({ scene }) {
  const palette = usePalette();
  const height = Math.min(300, useWindowDimensions().height * 0.34);
  return (
    <View aria-hidden>
      <Svg width={(height * 200) / 240} height={height} viewBox="0 0 200 240">
        <Path d={ARCH_PATH} fill={palette.panel} />
        <G transform="translate(9 13) scale(0.91)">
          <Path d={ARCH_PATH} fill="none" stroke={palette.goldOnPanel} strokeOpacity={0.55} />
        </G>
        <Path d={starPath(100, 56, 10)} fill={palette.goldOnPanel} />
        {SCENES[scene]({ gold: palette.goldOnPanel, cream: palette.onPanel })}
      </Svg>
    </View>
  );
}
