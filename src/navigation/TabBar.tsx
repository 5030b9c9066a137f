import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Inbox from 'lucide-react-native/icons/inbox';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, Row, Text, Touchable } from '../components/ui';
import { getColor, spacing } from '../theme';

const TABS = [
  { name: 'Home', labelKey: 'common.tabs.home', icon: Inbox },
  { name: 'Day', labelKey: 'common.tabs.day', icon: CalendarDays },
  { name: 'Brief', labelKey: 'common.tabs.brief', icon: Sunrise },
  { name: 'Insights', labelKey: 'common.tabs.insights', icon: ChartNoAxesColumn },
] as const;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function handlePress(name: string) {
    // useScrollToTop listens for this event.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Bar role="tablist" style={{ paddingBottom: Math.max(insets.bottom, spacing.xs) }}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'primary' : 'labelTertiary';
        return (
          <TabButton
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(name)}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.4}
            >
              {t(labelKey)}
            </Text>
          </TabButton>
        );
      })}
    </Bar>
  );
}

const Bar = styled(Row)`
  border-top-width: 1px;
  border-top-color: ${getColor('separator')};
  background-color: ${getColor('card')};
`;

const TabButton = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 3px;
  padding: ${spacing.sm}px 0 2px;
`;
