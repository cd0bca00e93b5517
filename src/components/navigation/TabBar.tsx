import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, type IconName } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { TabBarLabel } from './TabBarLabel';

const TILE_WIDTH = 64;
const TILE_HEIGHT = 52;
const TILE_RISE = 12;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();

  function selectTab(routeName: string, isSelected: boolean): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(routeName);
    }
  }

  function renderTab(routeName: string, label: string, icon: IconName): ReactElement {
    const isSelected = state.routes[state.index]?.name === routeName;
    return (
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => selectTab(routeName, isSelected)}
        style={[styles.item, styles.tab]}
      >
        <Icon name={icon} color={isSelected ? 'accent' : 'textSecondary'} />
        <TabBarLabel label={label} isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View style={styles.surface} />
      <View style={styles.side}>
        {renderTab('index', t('tabs.feed'), 'explore')}
        {renderTab('saved', t('tabs.saved'), 'bookmark')}
      </View>
      <Touchable
        aria-label={t('tabs.submit')}
        onPress={() => router.navigate('/submit')}
        style={styles.item}
      >
        <View style={styles.tile}>
          <Icon name="add" size={28} color="onPrimary" />
        </View>
        <TabBarLabel label={t('tabs.submit')} />
      </Touchable>
      <View style={styles.side}>
        {renderTab('organizations', t('tabs.organizations'), 'apartment')}
        {renderTab('id', t('tabs.id'), 'qr-code-2')}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  // Android delivers no touches outside a parent's bounds, so the bar includes the tile's raised
  // part as a transparent strip that overlaps the screen.
  bar: { flexDirection: 'row', marginTop: -TILE_RISE, pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    top: TILE_RISE,
    bottom: 0,
    start: 0,
    end: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: { flex: 1, flexDirection: 'row', marginTop: TILE_RISE },
  item: { alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 1 },
  tile: {
    width: TILE_WIDTH,
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
