import {useLocalization} from '../../state/contexts';
import {MenuSheet, type MenuItem} from '../generic/MenuSheet';
import {Notice} from '../generic/Notice';
import {useReporterOffer} from './useReporterOffer';

interface ExportSheetProps {
  message?: string;
  items: MenuItem[];
  onDismiss(): void;
}

/** The menu of documents. Until the first export, it offers to enter who reports. */
export function ExportSheet({items, ...sheetProps}: ExportSheetProps) {
  const {t} = useLocalization();
  const offer = useReporterOffer();
  const isOfferShown = offer.isDue();

  function endOfferOnPress<Action extends {onPress(): void}>(action: Action) {
    return {
      ...action,
      onPress() {
        offer.markOffered();
        action.onPress();
      },
    };
  }

  function acceptOffer() {
    sheetProps.onDismiss();
    offer.action.onPress();
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={t('summary.export.title')}
      items={isOfferShown ? items.map(endOfferOnPress) : items}>
      {isOfferShown && (
        <Notice
          tone="primary"
          icon="account-group-outline"
          title={offer.title}
          message={t('reporter.offerMessage')}
          action={endOfferOnPress({...offer.action, onPress: acceptOffer})}
        />
      )}
    </MenuSheet>
  );
}
