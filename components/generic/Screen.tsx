import {useNavigation} from '@react-navigation/native';

import {useLocalization} from '../../state/contexts';
import {Header, type HeaderAction} from './Header';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';

export interface ScreenProps extends Omit<ScreenBodyProps, 'hasBottomInset'> {
  title: string;
  /** Forms use `close`. */
  backIcon?: 'back' | 'close';
  rightActions?: HeaderAction[];
}

export function useBackAction(
  backIcon: ScreenProps['backIcon'] = 'back',
): HeaderAction {
  const {t} = useLocalization();
  const navigation = useNavigation();
  return {
    icon: backIcon === 'close' ? 'close' : 'arrow-left',
    label: t(`common.${backIcon}`),
    onPress: () => {
      // A second tap during the transition must not close the screen beneath.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}

/** A stack screen with a back button. */
export function Screen({
  title,
  backIcon,
  rightActions,
  ...bodyProps
}: ScreenProps) {
  return (
    <>
      <Header
        title={title}
        leftAction={useBackAction(backIcon)}
        rightActions={rightActions}
      />
      <ScreenBody {...bodyProps} hasBottomInset />
    </>
  );
}
