import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';

/**
 * While `isActive`, the calling screen or tab closes only if `confirmLeave`
 * resolves with true. Otherwise it comes into view.
 */
export function useLeaveGuard(
  isActive: boolean,
  confirmLeave: () => Promise<boolean>,
) {
  const navigation = useNavigation();
  const {name, params} = useRoute();
  usePreventRemove(isActive, async ({data}) => {
    if (await confirmLeave()) {
      navigation.dispatch(data.action);
    } else if (!navigation.isFocused()) {
      navigation.dispatch(({type, key}) =>
        type === 'stack'
          ? {...StackActions.popTo(name, params), target: key}
          : CommonActions.navigate(name),
      );
    }
  });
}
