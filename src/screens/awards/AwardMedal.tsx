import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import type { AwardCode, AwardStatus } from '../../domain/awards';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { applyOpacity } from '../../ui/theme/colors';
import { AWARD_GRADIENTS } from '../../ui/theme/taskColors';
import { CORNERS } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { AWARD_APPEARANCES } from './awardPresentation';

const ICON_SIZE_RATIO = 0.44;
const RIM_WIDTH_RATIO = 1 / 16;

/** The picture of an earned award. It is decorative. */
export function AwardMedal({ code, size }: { code: AwardCode; size: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { icon, color } = AWARD_APPEARANCES[code];
  const { start, end } = AWARD_GRADIENTS[color];
  const radius = size / 2;
  const rimWidth = size * RIM_WIDTH_RATIO;
  const boxShadow = `0 ${rimWidth}px ${3 * rimWidth}px ${applyOpacity(end, 0.28)}`;
  return (
    <View style={[styles.medal, { width: size, height: size, boxShadow }]}>
      <Svg aria-hidden width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
            <Stop offset="0" stopColor={start} />
            <Stop offset="1" stopColor={end} />
          </LinearGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
        <Circle
          cx={radius}
          cy={radius}
          r={radius - rimWidth / 2}
          fill="none"
          stroke={colors.onAccent}
          strokeOpacity={0.3}
          strokeWidth={rimWidth}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
        <Icon name={icon} size={size * ICON_SIZE_RATIO} color="onAccent" />
      </View>
    </View>
  );
}

/** The medal of an earned award, or the progress ring of a locked one. It is decorative. */
export function AwardBadge({ award, size }: { award: AwardStatus; size: number }) {
  if (award.earnedAt !== null) {
    return <AwardMedal code={award.code} size={size} />;
  }
  return (
    <ProgressRing
      label={null}
      progress={award.progress / award.target}
      size={size}
      strokeWidth={size * RIM_WIDTH_RATIO}
    >
      <Icon
        name={AWARD_APPEARANCES[award.code].icon}
        size={size * ICON_SIZE_RATIO}
        color="outline"
      />
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  medal: { borderRadius: CORNERS.pill },
  iconLayer: { alignItems: 'center', justifyContent: 'center' },
});
