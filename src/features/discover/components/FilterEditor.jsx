import { DEFAULT_FILTERS } from '@rifqa/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, Column, ErrorBar, Icon, ListRow, Sheet, SwitchRow } from '../../../components';
import { useLocale } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { ChipFilter, SearchableFilter } from './ChoiceFilters';
import { FilterPanel } from './FilterPanel';
import { PaidFilters } from './PaidFilters';
import { AgeFilter, DistanceFilter } from './RangeFilters';

const hasMoreFilters = ({
  prayers,
  sects,
  marriageTimelines,
  createdBy,
  languages,
  relocateOnly,
}) => relocateOnly || [prayers, sects, marriageTimelines, createdBy, languages].flat().length > 0;

function MoreFilters(editor) {
  const { t } = useLocale();
  return (
    <>
      <ChipFilter name="prayers" field="prayer" {...editor} />
      <ChipFilter name="sects" field="sect" {...editor} />
      <ChipFilter name="marriageTimelines" field="marriageTimeline" {...editor} />
      <ChipFilter name="createdBy" {...editor} />
      <Column>
        <SearchableFilter name="languages" {...editor} />
        <FilterPanel>
          <SwitchRow
            label={t('filters.relocateOnly')}
            isOn={editor.filters.relocateOnly}
            onChange={relocateOnly => editor.onChange({ relocateOnly })}
          />
        </FilterPanel>
      </Column>
    </>
  );
}

export function FilterEditor({ savedFilters, onSave, onClose }) {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const [filters, setFilters] = useState(savedFilters);
  const [isExpanded, setIsExpanded] = useState(hasMoreFilters(savedFilters));
  const apply = useMutation({ mutationFn: () => onSave(filters), onSuccess: () => onClose() });
  const editor = {
    filters,
    onChange: changes => setFilters(current => ({ ...current, ...changes })),
  };

  const footer = (
    <>
      {apply.error && <ErrorBar error={apply.error} onRetry={apply.mutate} />}
      <Button
        variant="gradient"
        label={t('filters.apply')}
        isLoading={apply.isPending}
        onPress={apply.mutate}
      />
    </>
  );

  return (
    <Sheet
      isTall
      title={t('filters.title', { context: profile.context, name: profile.firstName })}
      action={
        <Button
          isCompact
          variant="plain"
          label={t('filters.reset')}
          onPress={() => setFilters(DEFAULT_FILTERS)}
        />
      }
      footer={footer}
      onClose={onClose}
    >
      <AgeFilter {...editor} />
      <DistanceFilter {...editor} />
      <ChipFilter name="faithLevels" field="faithLevel" {...editor} />
      <ChipFilter name="maritalHistory" {...editor} />
      <ChipFilter name="wantsChildren" {...editor} />
      <PaidFilters {...editor} />
      <ListRow
        aria-expanded={isExpanded}
        icon="options-outline"
        label={t('filters.more')}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="inactive" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <MoreFilters {...editor} />}
    </Sheet>
  );
}
