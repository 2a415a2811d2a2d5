import type {BagStatus} from '../../models/bag';
import type {EventStatus} from '../../models/event';
import type {HazardStatus} from '../../models/hazard';
import type {SectionStatus} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import type {Tone} from '../../stylesheets/colors';
import type {IconName} from '../generic/Icon';
import {Pill} from '../generic/Pill';

interface PillStyle {
  tone: Tone;
  icon?: IconName;
}

const EVENT_PILLS: Record<EventStatus, PillStyle> = {
  planned: {tone: 'neutral', icon: 'calendar'},
  active: {tone: 'primary', icon: 'play'},
  collection_done: {tone: 'primary', icon: 'check'},
  closed: {tone: 'success', icon: 'lock'},
};

const SECTION_PILLS: Record<SectionStatus, PillStyle> = {
  not_started: {tone: 'neutral'},
  cleaning: {tone: 'primary', icon: 'broom'},
  cleaned: {tone: 'primary', icon: 'check'},
  inspected_clean: {tone: 'success', icon: 'check-all'},
  needs_recleaning: {tone: 'warning', icon: 'refresh'},
};

const ITEM_TONES: Record<BagStatus | HazardStatus, Tone> = {
  open: 'neutral',
  filled: 'primary',
  recorded: 'primary',
  handed_over: 'success',
  left_uncollected: 'warning',
};

export function EventStatusPill({status}: {status: EventStatus}) {
  const {t} = useLocalization();
  return <Pill label={t(`eventStatus.${status}`)} {...EVENT_PILLS[status]} />;
}

export function SectionStatusPill({status}: {status: SectionStatus}) {
  const {t} = useLocalization();
  return (
    <Pill label={t(`sectionStatus.${status}`)} {...SECTION_PILLS[status]} />
  );
}

export function ItemStatusPill({status}: {status: BagStatus | HazardStatus}) {
  const {t} = useLocalization();
  return <Pill label={t(`itemStatus.${status}`)} tone={ITEM_TONES[status]} />;
}

export function NotSecuredPill() {
  const {t} = useLocalization();
  return <Pill label={t('common.notSecured')} tone="error" icon="alert" />;
}
