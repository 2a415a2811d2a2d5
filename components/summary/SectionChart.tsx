import {useState} from 'react';
import {View} from 'react-native';

import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {describeSectionBags, formatCounts} from '../../translation/totalsText';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {ListRow} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {SheetRows} from '../generic/SheetRows';
import {AmountChart} from './AmountChart';

const MAX_CHART_ROW_COUNT = 15;

/** Charts the first sections. A sheet lists the amounts of all of them. */
export function SectionChart({sections}: {sections: SectionRow[]}) {
  const localization = useLocalization();
  const {t} = localization;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('report.bySection');
  return (
    <View>
      <GroupHeading title={title} />
      <AmountChart
        rows={sections.slice(0, MAX_CHART_ROW_COUNT).map(section => ({
          ...section,
          details: describeSectionBags(localization, section, formatCounts),
        }))}
      />
      {sections.length > MAX_CHART_ROW_COUNT && (
        <Button
          variant="text"
          label={t('summary.showAllSections', {total: sections.length})}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <SheetRows
            rows={sections}
            renderRow={(section, position) => (
              <ListRow
                title={section.name}
                subtitle={describeSectionBags(localization, section)}
                position={position}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}
