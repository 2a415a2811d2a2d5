import {StyleSheet, View} from 'react-native';

import {AppText} from '../generic/AppText';

interface ListTotalsProps {
  totals: string;
  note: string | null;
  color?: 'primary' | 'warning';
}

export function ListTotals({totals, note, color = 'primary'}: ListTotalsProps) {
  return (
    <View style={styles.totals}>
      <AppText variant="detailStrong" color={color} align="center">
        {totals}
      </AppText>
      {note !== null && (
        <AppText variant="caption" color="secondaryText" align="center">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({totals: {gap: 2, paddingTop: 16}});
