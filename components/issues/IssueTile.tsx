import type {Issue} from '../../models/issue';
import type {Tone} from '../../stylesheets/colors';
import type {IconName} from '../generic/Icon';
import {IconTile} from '../generic/IconTile';
import {
  HAZARD_CATEGORY_ICONS,
  SPOT_TYPE_ICONS,
  WASTE_TYPE_ICONS,
} from '../records/recordIcons';

function getIssueIcon(issue: Issue): IconName {
  switch (issue.kind) {
    case 'unsecured_hazard':
    case 'left_hazard':
      return HAZARD_CATEGORY_ICONS[issue.category];
    case 'left_bag':
      return WASTE_TYPE_ICONS[issue.wasteType];
    case 'spot':
      return SPOT_TYPE_ICONS[issue.spotType];
  }
}

function getIssueTone(issue: Issue): Tone {
  if (issue.resolvedAt !== null) {
    return 'success';
  }
  return issue.kind === 'unsecured_hazard' ? 'error' : 'warning';
}

export function IssueTile({issue}: {issue: Issue}) {
  return <IconTile icon={getIssueIcon(issue)} tone={getIssueTone(issue)} />;
}
