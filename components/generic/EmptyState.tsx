import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {Tone} from '../../stylesheets/colors';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** Fills the screen body for empty, no-match and error states. */
export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={80} />)}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.5}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
    paddingBottom: 72,
  },
  title: {maxWidth: '100%', marginTop: 8},
  message: {width: '100%', maxWidth: 380, marginBottom: 4},
});
