import {useState} from 'react';

import {exportCsv} from '../../services/export/csv';
import {exportPdfReport} from '../../services/export/pdf';
import {createTextReport} from '../../services/export/textReport';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {Button} from '../generic/Button';
import {MenuSheet, type MenuItem} from '../generic/MenuSheet';
import {useExport} from './useExport';

export function ExportButton({eventId}: {eventId: string}) {
  const localization = useLocalization();
  const {t} = localization;
  const services = useServices();
  const repository = useRepository();
  const runExport = useExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const getReport = () => repository.getEventReport(eventId);
  const items: MenuItem[] = [
    {
      label: t('summary.export.text'),
      detail: t('summary.export.textDetail'),
      icon: 'text-long',
      onPress: () =>
        runExport(async () =>
          createTextReport(localization, await getReport()),
        ),
    },
    {
      label: t('summary.export.pdf'),
      detail: t('summary.export.pdfDetail'),
      icon: 'file-chart-outline',
      onPress: () =>
        runExport(async onProgress =>
          exportPdfReport(
            services,
            localization,
            await getReport(),
            onProgress,
          ),
        ),
    },
    {
      label: t('summary.export.bagsCsv'),
      detail: t('summary.export.bagsCsvDetail'),
      icon: 'table',
      onPress: () =>
        runExport(async () =>
          exportCsv(services, localization, await getReport(), 'bag'),
        ),
    },
    {
      label: t('summary.export.hazardsCsv'),
      detail: t('summary.export.hazardsCsvDetail'),
      icon: 'table-alert',
      tone: 'warning',
      onPress: () =>
        runExport(async () =>
          exportCsv(services, localization, await getReport(), 'hazard'),
        ),
    },
  ];

  return (
    <>
      <Button
        icon="export-variant"
        label={t('summary.export.title')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('summary.export.title')}
          items={items}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
