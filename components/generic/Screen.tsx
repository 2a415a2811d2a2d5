import {useLocalization} from '../../state/contexts';
import {useCloseScreen} from '../../state/useCloseScreen';
import {Header, type HeaderAction} from './Header';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ToastOutlet} from './ToastOutlet';

export interface ScreenProps extends Omit<
  ScreenBodyProps,
  'hasBottomInset' | 'hasToasts'
> {
  title: string;
  /** Forms use `close`. */
  backIcon?: 'back' | 'close';
  rightActions?: HeaderAction[];
  /** Moves the toasts into the header, where they cover no field. */
  hasFields?: boolean;
}

export function useBackAction(
  backIcon: ScreenProps['backIcon'] = 'back',
): HeaderAction {
  const {t} = useLocalization();
  const closeScreen = useCloseScreen();
  return {
    icon: backIcon === 'close' ? 'close' : 'arrow-left',
    label: t(`common.${backIcon}`),
    onPress: closeScreen,
  };
}

/** A stack screen with a back button. */
export function Screen({
  title,
  backIcon,
  rightActions,
  hasFields,
  ...bodyProps
}: ScreenProps) {
  return (
    <>
      <Header
        title={title}
        leftAction={useBackAction(backIcon)}
        rightActions={rightActions}
        titleOverlay={hasFields && <ToastOutlet isCompact />}
      />
      <ScreenBody {...bodyProps} hasBottomInset hasToasts={!hasFields} />
    </>
  );
}
