import {useContext, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import type {PhotoImport} from '../../state/stores/photoImportStore';
import {FieldError} from '../forms/FieldError';
import {AppText} from '../generic/AppText';
import {RevealFieldContext} from '../generic/ScrollBody';

/** The progress of a selection of photos, and each failure with its cause. */
export function PhotoImportStatus({imports}: {imports: PhotoImport[]}) {
  const {t} = useLocalization();
  const revealField = useContext(RevealFieldContext);
  const failuresRef = useRef<View>(null);
  const current = imports.find(({status}) => status === 'importing');

  function describeFailure({name, position, total, failureCause}: PhotoImport) {
    if (!failureCause) {
      return null;
    }
    const value = t(`photos.failure.${failureCause}`);
    const label =
      name ?? (total > 1 && t('photos.position', {position, total}));
    return label ? t('report.labelled', {label, value}) : value;
  }

  return (
    <>
      {current && current.total > 1 && (
        <AppText
          aria-live="polite"
          variant="detail"
          color="secondaryText"
          style={styles.progress}>
          {t('photos.savingProgress', {
            position: current.position,
            total: current.total,
          })}
        </AppText>
      )}
      {imports.some(({status}) => status === 'failed') && (
        <View
          ref={failuresRef}
          collapsable={false}
          onLayout={() => revealField(failuresRef)}>
          {imports.map(photoImport => (
            <FieldError
              key={photoImport.path}
              message={describeFailure(photoImport)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({progress: {paddingTop: 6}});
