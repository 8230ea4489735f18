// Today's action-required cards and its menu of management screens.

import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { Card, ListCard, ListRow, SectionTitle } from '../../../components/ui';
import { useManagementCounts } from '../../../hooks/useManagementCounts';
import type { StaffNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';

const TASKS = [
  { key: 'setup', icon: Bus, tone: 'accent' },
  { key: 'assignment', icon: TriangleAlert, tone: 'danger' },
  { key: 'refunds', icon: HandCoins, tone: 'warning' },
] as const;

const MENU_ITEMS = [
  { key: 'lines', screen: 'Lines', icon: Route },
  { key: 'fleet', screen: 'Fleet', icon: IdCard },
  { key: 'riders', screen: 'Riders', icon: Users },
  { key: 'closures', screen: 'Closures', icon: CalendarOff },
  { key: 'announcement', screen: 'Announcement', icon: Megaphone },
  { key: 'refunds', screen: 'Refunds', icon: HandCoins },
  { key: 'ratings', screen: 'Ratings', icon: Star },
  { key: 'staff', screen: 'StaffAccounts', icon: ShieldUser },
] as const;

export function ManagementSection() {
  const navigation = useNavigation<StaffNavigation>();
  const { hasNoLines, unassignedLineCount, refundCount } = useManagementCounts();
  const isTaskDue = {
    setup: hasNoLines,
    assignment: unassignedLineCount > 0,
    refunds: refundCount > 0,
  };
  const taskActions = {
    setup: () => navigation.navigate('Lines'),
    assignment: () => navigation.navigate('Lines', { subset: 'needs_assignment' }),
    refunds: () => navigation.navigate('Refunds'),
  };
  const badgeCounts: Record<string, number> = { lines: unassignedLineCount, refunds: refundCount };
  return (
    <>
      {TASKS.filter(({ key }) => isTaskDue[key]).map(({ key, icon, tone }) => (
        <Card key={key} tone={tone} onPress={taskActions[key]}>
          <ListRow
            icon={icon}
            tone={tone}
            title={t(`today.tasks.${key}.title`)}
            subtitle={t(`today.tasks.${key}.message`)}
            hasChevron
          />
        </Card>
      ))}
      <SectionTitle title={t('today.menu.title')} />
      <ListCard>
        {MENU_ITEMS.map(({ key, screen, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`today.menu.${key}`)}
            badgeCount={badgeCounts[key]}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListCard>
    </>
  );
}
