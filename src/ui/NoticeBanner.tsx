import { useCallback } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { CORNERS, MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { TYPE_SCALE } from './theme/typography';
import { useTheme } from './theme/useTheme';

interface NoticeBannerProps {
  icon?: IconName;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An amber warning with an optional link. */
export function NoticeBanner({ icon = 'bell-off', title, text, action, style }: NoticeBannerProps) {
  const { colors } = useTheme();
  const renderIcon = useCallback(
    () => <Icon name={icon} size={22} color="onWarningContainer" />,
    [icon],
  );
  const link = action && {
    label: action.label,
    onPress: () => action.onPress(),
    textColor: colors.onWarningContainer,
    style: styles.link,
    contentStyle: styles.linkContent,
    labelStyle: styles.linkLabel,
    // Paper keeps a button's label on one line, so larger text would overflow a narrow banner.
    maxFontSizeMultiplier: 1.5,
  };
  return (
    <Banner
      visible
      elevation={0}
      icon={renderIcon}
      actions={link ? [link] : []}
      style={[styles.banner, { backgroundColor: colors.warningContainer }, style]}
      contentStyle={styles.content}
    >
      <AppText variant="captionStrong" color="onWarningContainer">
        {title}
      </AppText>
      {'\n'}
      <AppText variant="caption" color="onWarningContainer">
        {text}
      </AppText>
    </Banner>
  );
}

// Paper's Banner has fixed inner margins; the negative values here reduce them.
const styles = StyleSheet.create({
  banner: { borderRadius: CORNERS.control },
  content: { marginTop: -SPACING.md },
  link: {
    flexShrink: 1,
    marginLeft: 42,
    marginRight: 'auto',
    marginTop: -20,
    marginBottom: -SPACING.xs,
  },
  linkContent: { minHeight: MIN_TARGET_SIZE },
  linkLabel: {
    ...TYPE_SCALE.captionStrong,
    marginHorizontal: SPACING.sm,
    textDecorationLine: 'underline',
  },
});
