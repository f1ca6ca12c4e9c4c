import { memo } from 'react';
import { View } from 'react-native';
import { exemptText } from '../../strings/exemption.js';
import { prayerText } from '../../strings/prayers.js';
import { RADIUS, TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @import { Part } from '@ibadet/core/domain/prayer/prayers.js' */

/**
 * @typedef {object} ToggleProps
 * @property {Part} part
 * @property {boolean} ticked
 * @property {boolean} isExempt
 * @property {boolean} disabled
 * @property {(part: Part, ticked: boolean) => void} onTick
 */

const TONES = /** @type {const} */ ({
  farz: { open: 'primary', ticked: 'onPrimary' },
  vacip: { open: 'gold', ticked: 'onGoldFill' },
  sunnah: { open: 'onSurfaceVariant', ticked: 'primary' },
});

/** @param {ToggleProps & Pick<import('react-native').ViewProps, 'style' | 'children'>} props */
function PartCheckbox({ part, ticked, isExempt, disabled, onTick, style, children }) {
  const spoken = [prayerText.parts[part.id][1], prayerText.rakats(part.rakats)];
  if (part.rank === 'vacip') spoken.push(prayerText.vacip);
  if (isExempt) spoken.push(exemptText.tag);
  return (
    <Touchable
      role="checkbox"
      aria-label={spoken.join(', ')}
      aria-checked={ticked}
      disabled={disabled}
      onPress={() => onTick(part, !ticked)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export const PartToggle = memo(function PartToggle(/** @type {ToggleProps} */ props) {
  const styles = useStyles();
  const { part, ticked } = props;
  const isLifted = props.isExempt && !ticked;
  const tone = isLifted ? 'onSurfaceVariant' : TONES[part.rank][ticked ? 'ticked' : 'open'];
  return (
    <PartCheckbox
      {...props}
      style={[
        styles.toggle,
        styles[part.rank],
        ticked && styles[`${part.rank}Ticked`],
        isLifted && styles.lifted,
        part.id === 'cuma' && styles.wide,
      ]}
    >
      <Text variant={part.rank === 'sunnah' ? 'small' : 'label'} tone={tone} style={styles.label}>
        {prayerText.parts[part.id][0]}
      </Text>
      <Text variant="tiny" tone={tone}>
        {prayerText.rakats(part.rakats)}
      </Text>
      {/* Always there, so that a tick changes only colours and needs no layout. */}
      <View style={[styles.check, !ticked && styles.unseen]}>
        <Icon name="check-bold" size={10} tone="primary" />
      </View>
    </PartCheckbox>
  );
});

/** @param {ToggleProps & { label: string }} props */
export function QuietPartToggle({ label, ...props }) {
  const styles = useStyles();
  const tone = props.ticked ? 'primary' : 'onSurfaceVariant';
  return (
    <PartCheckbox {...props} style={styles.quiet}>
      <Icon
        name={props.ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={20}
        tone={tone}
      />
      <Text variant="small" tone={tone} style={styles.quietLabel}>
        {label}
      </Text>
    </PartCheckbox>
  );
}

const useStyles = themedStyles((palette) => ({
  toggle: {
    flexGrow: 1,
    flexBasis: 47 * TEXT_SCALE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    paddingHorizontal: 2,
  },
  wide: { flexGrow: 6, flexBasis: 60 * TEXT_SCALE },
  label: { textAlign: 'center' },
  farz: { borderRadius: RADIUS.box, borderWidth: 2, borderColor: palette.primary },
  farzTicked: { backgroundColor: palette.primary },
  vacip: {
    borderRadius: RADIUS.tight,
    borderTopLeftRadius: RADIUS.arch,
    borderTopRightRadius: RADIUS.arch,
    borderWidth: 2,
    borderColor: palette.gold,
  },
  vacipTicked: { borderColor: palette.goldFill, backgroundColor: palette.goldFill },
  sunnah: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: palette.outline },
  sunnahTicked: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  lifted: { borderColor: palette.outlineVariant },
  check: {
    position: 'absolute',
    top: -7,
    right: -4,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
  unseen: { opacity: 0 },
  quiet: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    marginBottom: -6,
    paddingHorizontal: 6,
  },
  quietLabel: { flexShrink: 1 },
}));
