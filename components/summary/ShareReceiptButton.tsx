import type {ViewProps} from 'react-native';

import {exportReceipt} from '../../services/export/pdf';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {Button} from '../generic/Button';
import {useExport} from './useExport';

interface ShareReceiptButtonProps extends Pick<ViewProps, 'style'> {
  handoverId: string;
}

export function ShareReceiptButton({
  handoverId,
  style,
}: ShareReceiptButtonProps) {
  const localization = useLocalization();
  const services = useServices();
  const repository = useRepository();
  const runExport = useExport();

  async function createReceipt() {
    const handover = await repository.getHandover(handoverId);
    const report = await repository.getEventReport(handover.eventId);
    return exportReceipt(services, localization, report, handover);
  }

  return (
    <Button
      icon="export-variant"
      label={localization.t('summary.export.receipt')}
      onPress={() => runExport(createReceipt)}
      style={style}
    />
  );
}
