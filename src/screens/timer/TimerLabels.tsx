import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { CORNERS, SPACING } from '../../ui/theme/tokens';

/** The dial and its labels share one screen height, which limits their text size. */
const MAX_FONT_SCALE = 1.4;
const MAX_HEADLINE_FONT_SCALE = 1.2;
const MAX_DIAL_FONT_SCALE = 1.1;

interface LabelProps {
  palette: TimerPalette;
  text: string;
}

export function StatusPill({ palette, text, isInDial }: LabelProps & { isInDial?: boolean }) {
  return (
    <View style={[styles.pill, isInDial && styles.pillInDial, { backgroundColor: palette.text }]}>
      <AppText
        variant="subheading"
        color={palette.background}
        maxFontSizeMultiplier={isInDial ? MAX_DIAL_FONT_SCALE : MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

export function DialCaption({ palette, text, isStrong }: LabelProps & { isStrong?: boolean }) {
  return (
    <AppText
      variant={isStrong ? 'subheading' : 'body'}
      color={palette.mutedText}
      maxFontSizeMultiplier={MAX_DIAL_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** The two lines under the dial. */
export function DialHeadline({ palette, text, detail }: LabelProps & { detail: string }) {
  return (
    <View style={styles.headline}>
      <AppText
        variant="title"
        align="center"
        color={palette.text}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
      >
        {text}
      </AppText>
      <AppText align="center" color={palette.mutedText} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {detail}
      </AppText>
    </View>
  );
}

interface CaptionedBarProps {
  palette: TimerPalette;
  startText: string;
  endText: string;
  /** The progress bar. */
  children: ReactNode;
}

export function CaptionedBar({ palette, startText, endText, children }: CaptionedBarProps) {
  const textProps = {
    variant: 'clockCaption',
    color: palette.mutedText,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={styles.bar}>
      {children}
      <View style={styles.captions}>
        <AppText {...textProps}>{startText}</AppText>
        <AppText {...textProps}>{endText}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 20, paddingVertical: SPACING.sm, borderRadius: CORNERS.pill },
  pillInDial: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
  headline: { alignSelf: 'stretch', gap: 2 },
  bar: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
