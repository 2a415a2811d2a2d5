import {useState} from 'react';

import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import type {MenuItem} from '../generic/MenuSheet';
import {ExportSheet} from './ExportSheet';
import {useEventExports} from './useEventExports';

export function ExportButton({eventId}: {eventId: string}) {
  const {t} = useLocalization();
  const eventExports = useEventExports(eventId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const items: MenuItem[] = [
    {
      label: t('summary.export.text'),
      detail: t('summary.export.textDetail'),
      icon: 'text-long',
      onPress: eventExports.exportTextReport,
    },
    {
      label: t('summary.export.pdf'),
      detail: t('summary.export.pdfDetail'),
      icon: 'file-chart-outline',
      onPress: eventExports.exportPdfReport,
    },
    {
      label: t('summary.export.workbook'),
      detail: t('summary.export.workbookDetail'),
      icon: 'file-excel-outline',
      onPress: eventExports.exportWorkbook,
    },
    {
      label: t('summary.export.bagsCsv'),
      detail: t('summary.export.bagsCsvDetail'),
      icon: 'table',
      onPress: () => eventExports.exportCsv('bag'),
    },
    {
      label: t('summary.export.hazardsCsv'),
      detail: t('summary.export.hazardsCsvDetail'),
      icon: 'table-alert',
      tone: 'warning',
      onPress: () => eventExports.exportCsv('hazard'),
    },
    {
      label: t('summary.export.photos'),
      detail: t('summary.export.photosDetail'),
      icon: 'image-multiple-outline',
      onPress: eventExports.exportPhotos,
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
        <ExportSheet items={items} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
