import {StyleSheet, View} from 'react-native';

import {AppText} from '../generic/AppText';
import {LeadingIcon} from '../generic/LeadingIcon';
import {useAnnouncement} from '../generic/useAnnouncement';

export function FieldError({message}: {message: string | null}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <LeadingIcon
        textVariant="detail"
        name="alert-circle"
        size={18}
        color="error"
      />
      <AppText role="alert" variant="detail" color="error" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, paddingTop: 6, paddingHorizontal: 2},
  text: {flex: 1},
});
