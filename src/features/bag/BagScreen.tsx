import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BAG_SEGMENTS, type BagSegment } from '@/domain/bag';

import { BagList } from './BagList';

export function BagScreen(): ReactElement {
  const { t } = useTranslation();
  const { segment = 'available' } = useLocalSearchParams<{ segment?: BagSegment }>();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDeferredValue(searchText.trim());

  const header = (
    <>
      <ScreenHeader title={t('bag.title')} />
      <TextField
        label={t('bag.search')}
        value={searchText}
        onChangeText={setSearchText}
        returnKeyType="search"
        autoCorrect={false}
        leading={<Icon name="search" color="textSecondary" />}
        trailing={
          searchText !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('bag.clearSearch')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      <SegmentedControl
        values={BAG_SEGMENTS}
        selectedValue={segment}
        getLabel={(value) => t(`bag.segments.${value}`)}
        onChange={(value) => router.setParams({ segment: value })}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false} hasTabBar>
      <BagList key={segment} segment={segment} searchQuery={searchQuery} />
    </Screen>
  );
}
