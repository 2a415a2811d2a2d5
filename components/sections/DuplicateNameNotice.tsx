import type {Section} from '../../models/section';
import {toNameKey} from '../../models/textKeys';
import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/useAnnouncement';

function Warning() {
  const {t} = useLocalization();
  const title = t('sections.duplicateName');
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon="alert"
      title={title}
      message={t('sections.duplicateNameHint')}
    />
  );
}

interface DuplicateNameNoticeProps {
  name: string;
  otherSections: Section[];
}

/** A warning only: the specification allows two sections with one name. */
export function DuplicateNameNotice({
  name,
  otherSections,
}: DuplicateNameNoticeProps) {
  const nameKey = toNameKey(name);
  return otherSections.some(section => toNameKey(section.name) === nameKey) ? (
    <Warning />
  ) : null;
}
