import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BAG_STATUSES, WASTE_TYPES, type BagFilter} from '../../models/bag';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useIsKeyboardVisible} from '../generic/useIsKeyboardVisible';
import type {Choice} from '../forms/ChoiceGroup';
import {Chip} from '../generic/Chip';
import {MenuSheet} from '../generic/MenuSheet';
import {SearchField} from '../generic/SearchField';
import {useIsNarrow} from '../generic/useIsNarrow';

interface FilterChipProps<Value> {
  label: string;
  /** The label of the choice that clears the filter. */
  allLabel: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({
  label,
  allLabel,
  choices,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const selectedLabel = choices.find(choice => choice.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={selectedLabel && `${selectedLabel}, ${label}`}
        // Without the chevrons, all chips fit one narrow line.
        trailingIcon={isNarrow ? undefined : 'chevron-down'}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
        style={styles.filterChip}
      />
      {isOpen && (
        <MenuSheet
          title={label}
          items={[{value: null, label: allLabel}, ...choices].map(choice => ({
            label: choice.label,
            isSelected: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface BagFilterBarProps {
  filter: BagFilter;
  sections: Section[];
  onChange(filter: BagFilter): void;
}

export function BagFilterBar({filter, sections, onChange}: BagFilterBarProps) {
  const {t} = useLocalization();
  const [isSearchOpened, setIsSearchOpened] = useState(false);
  const isSearchVisible = isSearchOpened || filter.search !== '';
  // The results need the height that the keyboard leaves.
  const areChipsHidden = useIsKeyboardVisible() && isSearchVisible;

  function toggleSearch() {
    setIsSearchOpened(!isSearchVisible);
    onChange({...filter, search: ''});
  }

  return (
    <>
      <View style={[styles.chips, areChipsHidden && styles.hidden]}>
        <Chip
          label=""
          accessibilityLabel={t(
            isSearchVisible
              ? 'bags.filter.closeSearch'
              : 'bags.filter.openSearch',
          )}
          icon="magnify"
          isSelected={isSearchVisible}
          onPress={toggleSearch}
        />
        <FilterChip
          label={t('common.section')}
          allLabel={t('bags.filter.allSections')}
          choices={sections.map(({id, name}) => ({value: id, label: name}))}
          value={filter.sectionId}
          onChange={sectionId => onChange({...filter, sectionId})}
        />
        <FilterChip
          label={t('bags.filter.type')}
          allLabel={t('bags.filter.allTypes')}
          choices={WASTE_TYPES.map(value => ({
            value,
            label: t(`wasteType.${value}`),
          }))}
          value={filter.wasteType}
          onChange={wasteType => onChange({...filter, wasteType})}
        />
        <FilterChip<BagFilter['status']>
          label={t('common.status')}
          allLabel={t('bags.filter.allStatuses')}
          choices={[
            {value: 'waiting', label: t('itemStatus.waiting')},
            ...BAG_STATUSES.map(value => ({
              value,
              label: t(`itemStatus.${value}`),
            })),
          ]}
          value={filter.status}
          onChange={status => onChange({...filter, status})}
        />
      </View>
      {isSearchVisible && (
        <SearchField
          label={t('bags.filter.search')}
          value={filter.search}
          autoFocus={isSearchOpened}
          onChange={search => {
            setIsSearchOpened(true);
            onChange({...filter, search});
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  hidden: {display: 'none'},
  filterChip: {gap: 2, maxWidth: '80%', paddingHorizontal: 8},
});
