import { useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../strings/common.js';
import { RADIUS } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Panel } from '../ui/Panel.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @param {{ items: { label: string, icon?: import('../ui/Icon.js').IconName, onPress: () => void }[] }} props */
export function Menu({ items }) {
  const { top, bottom } = useSafeAreaInsets();
  const firstItem = useRef(
    /** @type {(import('react-native').View & HTMLElement) | null} */ (null),
  );
  // In a browser the menu mounts as it opens, and takes the keyboard with it.
  useEffect(() => {
    if (Platform.OS === 'web') firstItem.current?.focus({ preventScroll: true });
  }, []);
  return (
    <ScrollView
      role="navigation"
      aria-label={common.menu}
      contentContainerStyle={[styles.menu, { paddingTop: top + 12, paddingBottom: bottom + 12 }]}
    >
      <Panel style={styles.brand}>
        <Text role="heading" variant="title" tone="onPanel">
          {common.appName}
        </Text>
      </Panel>
      {items.map(({ label, icon, onPress }, index) => (
        <Touchable
          key={label}
          ref={index === 0 ? firstItem : undefined}
          aria-label={label}
          onPress={onPress}
          style={styles.item}
        >
          {icon && <Icon name={icon} tone="primary" />}
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 2, paddingHorizontal: 12 },
  brand: { minHeight: 88, justifyContent: 'center', marginBottom: 10 },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
