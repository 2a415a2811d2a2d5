import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';

/**
 * While `isActive`, the calling screen or tab closes only if `canLeave`
 * resolves with true. Otherwise it comes into view.
 */
export function useLeaveGuard(
  isActive: boolean,
  canLeave: () => Promise<boolean>,
) {
  const navigation = useNavigation();
  const {key, name} = useRoute();
  usePreventRemove(isActive, async ({data}) => {
    if (await canLeave()) {
      navigation.dispatch(data.action);
    } else if (!navigation.isFocused()) {
      navigation.dispatch(({type, index, routes}) =>
        type === 'stack'
          ? StackActions.pop(index - routes.findIndex(r => r.key === key))
          : CommonActions.navigate(name),
      );
    }
  });
}
