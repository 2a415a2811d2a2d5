import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';

/**
 * Returns a function that removes the calling stack screen. `goBack` removes
 * the top screen, which is another one after a double tap or a slow write.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  return useCallback(() => {
    navigation.dispatch(state => ({
      ...StackActions.pop(),
      source: routeKey,
      target: state.key,
    }));
  }, [navigation, routeKey]);
}
