import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ADD_BUTTON_OVERLAP, RADII, SHADOWS, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.calendar', icon: CalendarDays },
  { routeName: 'map', labelKey: 'tabs.map', icon: MapIcon },
  { routeName: 'analytics', labelKey: 'tabs.analytics', icon: ChartPie },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: CircleUserRound },
] as const;

const ADD_BUTTON_SIZE = 60;
const MAX_LABEL_SCALE = 1.2;

type Tab = (typeof TABS)[number];

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onSelect: (routeName: string) => void;
}

/** The bar renders on every navigation, of which only a tab change concerns a button. */
const TabButton = memo(function TabButton({
  tab: { routeName, labelKey, icon },
  isActive,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={t(labelKey)}
      aria-selected={isActive}
      onPress={() => onSelect(routeName)}
      style={styles.tab}
    >
      <Icon icon={icon} size={23} color={color} strokeWidth={isActive ? 2.1 : 1.8} />
      <AppText
        variant="micro"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { haptics } = useServices();
  const { requireAccess } = useAccess();
  const activeRouteName = state.routes[state.index]?.name;

  const openTab = useCallback(
    (routeName: string) => navigation.navigate(routeName, undefined, { merge: true }),
    [navigation],
  );

  function openCapture(): void {
    haptics.play('impact');
    if (requireAccess()) router.navigate('/capture');
  }

  function renderTab(tab: Tab): ReactElement {
    const isActive = tab.routeName === activeRouteName;
    return <TabButton key={tab.routeName} tab={tab} isActive={isActive} onSelect={openTab} />;
  }

  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: colors.card }]}
      >
        {TABS.slice(0, 2).map(renderTab)}
        <View style={styles.addButtonGap} />
        {TABS.slice(2).map(renderTab)}
      </View>
      <Touchable
        label={t('tabs.addExpense')}
        onPress={openCapture}
        style={[styles.addButton, { backgroundColor: colors.accentFill }]}
      >
        <Icon icon={Plus} size={28} color="onFill" strokeWidth={2.2} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the raised part of the button, so Android delivers touches to all of it.
  container: {
    marginTop: -ADD_BUTTON_OVERLAP,
    paddingTop: ADD_BUTTON_OVERLAP,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', paddingHorizontal: 4 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
  addButtonGap: { width: ADD_BUTTON_SIZE + 16 },
  addButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    boxShadow: SHADOWS.accent,
  },
});
