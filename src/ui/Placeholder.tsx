import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TaskColor } from '../domain/appearance';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ProgressRing } from './ProgressRing';
import { TaskBadge } from './TaskBadge';
import { SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface PlaceholderProps {
  icon: IconName;
  color?: TaskColor;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** A smaller form, for an empty section of a screen. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An empty or error state: an illustration, an explanation and the next step. */
export function Placeholder({
  icon,
  color = 'teal',
  title,
  text,
  action,
  isCompact = false,
  style,
}: PlaceholderProps) {
  const { colors, taskColors } = useTheme();
  const isBrandColor = color === 'teal';
  return (
    <View style={[styles.container, style]}>
      <ProgressRing
        label={null}
        progress={0.28}
        size={isCompact ? 80 : 128}
        strokeWidth={isCompact ? 6 : 10}
        color={isBrandColor ? colors.brand : taskColors[color].fill}
        trackColor={isBrandColor ? colors.primaryContainer : taskColors[color].tint}
      >
        <TaskBadge color={color} icon={icon} size={isCompact ? 40 : 64} />
      </ProgressRing>
      <AppText
        variant={isCompact ? 'subheading' : 'heading'}
        align="center"
        isHeader
        style={isCompact ? styles.compactTitle : styles.title}
      >
        {title}
      </AppText>
      {text !== undefined && (
        <AppText color="onSurfaceVariant" align="center" style={styles.text}>
          {text}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.md },
  compactTitle: { marginTop: SPACING.xs },
  text: { maxWidth: 296 },
  action: { marginTop: 14 },
});
