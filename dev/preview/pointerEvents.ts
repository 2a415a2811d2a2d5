import {StyleSheet} from 'react-native';

/** In react-native-web, `StyleSheet` is also a function that resolves styles. */
type ResolveStyles = (styles: object[]) => [className: string];

const styles = StyleSheet.create({boxOnly: {pointerEvents: 'box-only'}});

/**
 * On a phone, `box-only` blocks every descendant. In react-native-web, the
 * children of a `box-none` descendant, such as a floating button, stay active.
 */
export function emulateBoxOnly(): void {
  const [className] = (StyleSheet as unknown as ResolveStyles)([
    styles.boxOnly,
  ]);
  const style = document.createElement('style');
  style.textContent = `#root .${className} * {pointer-events: none !important}`;
  document.head.append(style);
}
