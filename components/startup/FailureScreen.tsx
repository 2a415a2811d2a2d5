import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';
import {EmptyState} from '../generic/EmptyState';
import {Header} from '../generic/Header';
import type {IconName} from '../generic/Icon';
import {ScreenBody} from '../generic/ScreenBody';
import {useAnnouncement} from '../generic/useAnnouncement';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  /** Shown untranslated, for a bug report. */
  error: unknown;
  notice: ReactNode;
  footer: ReactNode;
}

/** The layout of a failure that replaces the whole app. */
export function FailureScreen({
  error,
  notice,
  footer,
  ...content
}: FailureScreenProps) {
  const {t} = useLocalization();
  useAnnouncement(content.title);
  return (
    <>
      <Header title={t('common.appName')} titleIcon="waves" />
      <ScreenBody hasBottomInset footer={footer}>
        <EmptyState {...content} tone="error">
          <View style={styles.details}>
            {notice}
            <AppText
              selectable
              variant="caption"
              color="secondaryText"
              align="center">
              {t('shell.details', {
                message: error instanceof Error ? error.message : String(error),
              })}
            </AppText>
          </View>
        </EmptyState>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  details: {width: '100%', maxWidth: 420, gap: 16},
});
