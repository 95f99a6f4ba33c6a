import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { isInRepair } from '@/domain/task';
import { useOpenForm } from '@/hooks/useOpenForm';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useTaskStore } from '@/state/AppContext';
import { radius, spacing, TAB_BAR_HEIGHT } from '@/theme/dimensions';
import { getFloatingShadow, getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { TabButton } from './TabButton';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const openForm = useOpenForm();
  const repairCount = useTaskStore(({ openTasks }) => openTasks.filter(isInRepair).length);

  const getTabProps = (routeName: string): { isSelected: boolean; onPress: () => void } => ({
    isSelected: state.routes[state.index]?.name === routeName,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <>
      <View style={[styles.background, { height: bottom + TAB_BAR_HEIGHT / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <TabButton icon="sunny" label={t('common.tabs.now')} {...getTabProps('index')} />
        <TabButton icon="bag-handle" label={t('common.tabs.bag')} {...getTabProps('bag')} />
        <Touchable
          aria-label={t('editor.newTask')}
          onPress={() => openForm('/task/new')}
          style={styles.addButton}
        >
          <Icon name="add" size={30} color="onHighlight" />
        </Touchable>
        <TabButton icon="calendar" label={t('common.tabs.calendar')} {...getTabProps('calendar')} />
        <TabButton
          icon="build"
          label={t('common.tabs.repair')}
          badgeCount={repairCount}
          {...getTabProps('repair')}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the content that scrolls past the bar.
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.canvas,
  },
  bar: {
    ...getOutlinedSurface(colors, radius.pill),
    ...getFloatingShadow(colors),
    position: 'absolute',
    left: 14,
    right: 14,
    flexDirection: 'row',
    alignItems: 'center',
    height: TAB_BAR_HEIGHT,
    padding: 5,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
}));
