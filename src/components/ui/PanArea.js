// The web build takes PanArea.web.js in this file's place.
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/**
 * @typedef {object} PanProps
 * @property {number} slack How far the finger must go sideways first. Twice that up or down is a scroll.
 * @property {(distance: number) => void} onMove
 * @property {(distance: number) => void} onEnd With 0 if it was broken off.
 * @property {import('react').ReactNode} children
 */

/** Follows a sideways drag. @param {PanProps} props */
export function PanArea({ slack, onMove, onEnd, children }) {
  const gesture = Gesture.Pan()
    .withTestId('swipe')
    // The callbacks would otherwise run as worklets, where React state is out of reach.
    .runOnJS(true)
    .activeOffsetX([-slack, slack])
    .failOffsetY([-2 * slack, 2 * slack])
    .onStart(({ translationX }) => onMove(translationX))
    .onUpdate(({ translationX }) => onMove(translationX))
    .onEnd(({ translationX }, finished) => onEnd(finished ? translationX : 0));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
