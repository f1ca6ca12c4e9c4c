import { View } from 'react-native';
import { placeText } from '../../strings/places.js';
import { themedStyles, TOUCH_SIZE } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @import { Place } from '@ibadet/core/domain/places/places.js' */

/** @param {{ places: readonly Place[], icon: import('../ui/Icon.js').IconName, onChoose: (place: Place) => void }} props */
export function PlaceButtons({ places, icon, onChoose }) {
  const styles = useStyles();
  return (
    <View>
      {places.map((place) => (
        <Touchable
          key={`${place.name} ${place.latitude}`}
          aria-label={placeText.fullName(place)}
          onPress={() => onChoose(place)}
          style={styles.row}
        >
          <Icon name={icon} size={20} tone="primary" />
          <Text style={styles.name}>{placeText.fullName(place)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderBottomWidth: 1,
    borderColor: palette.outlineVariant,
  },
  name: { flexShrink: 1 },
}));
