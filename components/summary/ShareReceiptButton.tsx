import type {ViewProps} from 'react-native';

import {runExportStep} from '../../services/export/exportError';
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

  async function readRecords() {
    const handover = await repository.getHandover(handoverId);
    return {
      handover,
      report: await repository.getEventReport(handover.eventId),
    };
  }

  async function createReceipt() {
    const {handover, report} = await runExportStep(
      {code: 'readFailed'},
      readRecords,
    );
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
