import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { CORNERS, SPRINGS } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch, shared by `Toggle` and `ToggleRow`. */
export function ToggleTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRINGS.snappy) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.chart : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccent }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: CORNERS.pill },
  thumb: { width: 22, height: 22, borderRadius: CORNERS.pill },
});
