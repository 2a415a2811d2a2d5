import {useLocalization} from '../../state/contexts';
import {MenuSheet, type MenuItem} from '../generic/MenuSheet';

interface ExportSheetProps {
  message?: string;
  items: MenuItem[];
  onDismiss(): void;
}

export function ExportSheet(props: ExportSheetProps) {
  const {t} = useLocalization();
  return <MenuSheet title={t('summary.export.title')} {...props} />;
}
