import {StyleSheet, View} from 'react-native';

import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';

interface ItemRowDetailsProps {
  details: string;
  recipientName: string | null;
}

/** The lines below an item's title in a list. */
export function ItemRowDetails({details, recipientName}: ItemRowDetailsProps) {
  return (
    <>
      <AppText variant="detail" color="secondaryText" numberOfLines={3}>
        {details}
      </AppText>
      {recipientName !== null && (
        <View style={styles.recipient}>
          <Icon name="truck-outline" size={16} color="success" />
          <AppText
            variant="detail"
            color="success"
            numberOfLines={2}
            style={styles.recipientName}>
            {recipientName}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recipient: {flexDirection: 'row', alignItems: 'center', gap: 4},
  recipientName: {flexShrink: 1},
});
