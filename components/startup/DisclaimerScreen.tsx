import {useLocalization} from '../../state/contexts';
import {BeachIllustration} from '../records/BeachIllustration';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Header} from '../generic/Header';
import {ScreenBody} from '../generic/ScreenBody';

export function DisclaimerScreen({onAccept}: {onAccept(): void}) {
  const {t} = useLocalization();
  return (
    <>
      <Header title={t('common.appName')} titleIcon="waves" />
      <ScreenBody
        hasBottomInset
        footer={
          <Button label={t('shell.acceptDisclaimer')} onPress={onAccept} />
        }>
        <EmptyState
          illustration={<BeachIllustration />}
          title={t('shell.disclaimerTitle')}
          message={t('common.disclaimer')}
        />
      </ScreenBody>
    </>
  );
}
