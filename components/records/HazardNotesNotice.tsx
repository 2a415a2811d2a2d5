import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';

/** A section's hazard notes. Renders nothing without any. */
export function HazardNotesNotice({notes}: {notes: string | null}) {
  const {t} = useLocalization();
  return notes ? (
    <Notice
      tone="warning"
      icon="alert"
      title={t('sections.hazardNotes')}
      message={notes}
    />
  ) : null;
}
