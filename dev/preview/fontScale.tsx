import {createContext, useContext, type ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const DEFAULT_FONT_SIZE = 14;

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** The scale of the enclosing text, or null outside of text. */
const ParentScaleContext = createContext<number | null>(null);

function scaleComponent(component: ForwardRefComponent, fontScale: number) {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const parentScale = useContext(ParentScaleContext);
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(
            parentScale ?? fontScale,
            props.maxFontSizeMultiplier || Infinity,
          );
    const {
      fontSize = parentScale === null ? DEFAULT_FONT_SIZE : undefined,
      lineHeight,
    } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      ...(fontSize && {fontSize: fontSize * scale}),
      ...(lineHeight && {lineHeight: lineHeight * scale}),
    };
    return (
      <ParentScaleContext value={scale}>
        {renderUnscaled({...props, style: [props.style, scaledStyle]}, ref)}
      </ParentScaleContext>
    );
  };
}

/**
 * react-native-web has no font scale, so this wraps its text components. As on
 * a phone, they honour `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as ForwardRefComponent, fontScale);
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
}
