import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, themedStyles } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { useInert } from '../ui/useInert.js';

/** @typedef {{ label: string, icon?: import('../ui/Icon.js').IconName, current: boolean, onPress: () => void }} Destination */

/** Grows with the text size, where the navigator's own bar has a fixed height.
 * @param {{ tabs: Destination[], isHidden: boolean }} props */
export function TabBar({ tabs, isHidden }) {
  const styles = useStyles();
  const inert = useInert(isHidden);
  return (
    <View
      {...inert}
      role="tablist"
      style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {tabs.map(({ label, icon, current, onPress }) => {
        const tone = current ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={current}
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.pill, current && styles.current]}>
              {icon && <Icon name={icon} tone={tone} />}
            </View>
            <Text variant={current ? 'smallLabel' : 'small'} tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 240,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 4,
  },
  pill: { paddingHorizontal: 20, paddingVertical: 3, borderRadius: RADIUS.round },
  current: { backgroundColor: palette.primaryContainer },
}));
