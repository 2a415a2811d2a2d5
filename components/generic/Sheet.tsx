import type {ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {useAnnouncement} from './useAnnouncement';

interface SheetProps {
  title: string;
  message?: string;
  /** Omit where a stray tap on the backdrop must not end the work. */
  onDismiss?(): void;
  /** Receives the system's Back. Defaults to `onDismiss`. */
  onBack?(): void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Every dialog and menu: a bottom sheet within reach of one thumb. */
export function Sheet({
  title,
  message,
  onDismiss,
  onBack = onDismiss,
  footer,
  children,
}: SheetProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  const insets = useSafeAreaInsets();
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Overlay label={title} onDismiss={() => onBack?.()}>
      <View style={[styles.backdrop, {paddingTop: insets.top + 24}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <View>
              <View style={styles.titleRow}>
                <AppText role="heading" variant="header" style={styles.title}>
                  {title}
                </AppText>
                {onDismiss && (
                  <IconButton
                    icon="close"
                    label={t('common.dismiss')}
                    onPress={onDismiss}
                  />
                )}
              </View>
              {message ? (
                <AppText color="secondaryText" style={styles.message}>
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: {gap: 10, padding: SCREEN_MARGIN, paddingTop: 8},
  footer: {
    padding: SCREEN_MARGIN,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  titleRow: {flexDirection: 'row', marginRight: -8},
  title: {flex: 1, paddingVertical: 12, paddingLeft: 2},
  message: {paddingHorizontal: 2, paddingBottom: 8},
}));
