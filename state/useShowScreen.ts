import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/** Returns a function that brings the calling screen or tab into view. */
export function useShowScreen() {
  const navigation = useNavigation();
  const route = useRoute();
  return function showScreen() {
    if (!navigation.isFocused()) {
      navigation.dispatch(({type, index, routes}) =>
        type === 'stack'
          ? StackActions.pop(
              index - routes.findIndex(({key}) => key === route.key),
            )
          : CommonActions.navigate(route.name),
      );
    }
  };
}
