import { useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { DropsPressContext } from './Touchable.js';

const START_DISTANCE = 14;
const TURN_DISTANCE = 48;
const DRAG_SHARE = 0.4;

/** Follows the finger a little, and remembers that it did until the finger's own click is past. */
function createDrag() {
  const offset = new Animated.Value(0);
  let swiping = false;
  return {
    offset,
    isSwiping: () => swiping,
    /** @param {number} distance */
    follow(distance) {
      swiping = true;
      offset.setValue(distance * DRAG_SHARE);
    },
    release() {
      setTimeout(() => (swiping = false));
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver }).start();
    },
  };
}

/**
 * @param {object} props
 * @param {(step: number) => void} props.onTurn 1 for a swipe to the left, -1 to the right.
 * @param {import('react').ReactNode} props.children
 */
export function Swipeable({ onTurn, children }) {
  const [drag] = useState(createDrag);

  /** @param {number} distance */
  function end(distance) {
    if (Math.abs(distance) >= TURN_DISTANCE) {
      // The new page comes in from the side the finger started on.
      drag.follow(-distance);
      onTurn(-Math.sign(distance));
    }
    drag.release();
  }

  const gesture = Gesture.Pan()
    .withTestId('swipe')
    // The callbacks would otherwise run as worklets, where React state is out of reach.
    .runOnJS(true)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-2 * START_DISTANCE, 2 * START_DISTANCE])
    .onStart(({ translationX }) => drag.follow(translationX))
    .onUpdate(({ translationX }) => drag.follow(translationX))
    .onEnd(({ translationX }, finished) => end(finished ? translationX : 0));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {/* It takes the touch from the control that the swipe began on, which would stay pressed. */}
        <View
          collapsable={false}
          onMoveShouldSetResponderCapture={drag.isSwiping}
          style={styles.fill}
        >
          <Animated.View style={[styles.fill, { transform: [{ translateX: drag.offset }] }]}>
            <DropsPressContext value={drag.isSwiping}>{children}</DropsPressContext>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
