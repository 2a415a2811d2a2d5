import {useEffect} from 'react';
import {Keyboard, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/useAnnouncement';

/** A failed write, shown above the button that retries it. */
export function SaveError({message}: {message: string | null}) {
  const {t} = useLocalization();
  const title = t('form.notSaved');
  useAnnouncement(message && `${title}. ${message}`);
  // Keys meant for the next record must not extend the values that came back.
  useEffect(() => {
    if (message) {
      Keyboard.dismiss();
    }
  }, [message]);
  if (!message) {
    return null;
  }
  return (
    <View role="alert">
      <Notice
        tone="error"
        icon="alert-circle"
        title={title}
        message={message}
      />
    </View>
  );
}
