import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Text } from '../ui/Text.js';
import { GuidePicture } from './GuidePicture.js';

/**
 * @param {object} props
 * @param {import('./GuidePicture.js').Scene} [props.scene]
 * @param {string} props.title
 * @param {string} props.body
 * @param {import('react').ReactNode} [props.children] Controls, under the words.
 */
export function GuidePage({ scene, title, body, children }) {
  return (
    <View style={styles.page}>
      {scene && <GuidePicture scene={scene} />}
      <LiveRegion
        kind="change"
        message={`${title}. ${body}`}
        style={[styles.words, !children && styles.evenHeight]}
      >
        <Text role="heading" aria-level={2} variant="title" style={styles.centred}>
          {title}
        </Text>
        <Text variant="lead" tone="onSurfaceVariant" style={styles.centred}>
          {body}
        </Text>
      </LiveRegion>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    paddingVertical: 8,
  },
  words: { alignSelf: 'stretch', gap: 10, paddingHorizontal: 12 },
  // Keeps the picture still from page to page.
  evenHeight: { minHeight: 150 },
  centred: { textAlign: 'center' },
  controls: { alignSelf: 'stretch', gap: 10 },
});
