import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** react-native-web ignores the system text size. This applies `fontScale` as a phone would. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = dimension => Object.assign(getDimensions(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return render({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}
