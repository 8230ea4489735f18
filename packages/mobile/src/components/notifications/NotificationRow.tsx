// One notification in the list: its icon, text, time and unread mark.
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Bus from 'lucide-react-native/icons/bus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headset from 'lucide-react-native/icons/headset';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Siren from 'lucide-react-native/icons/siren';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import type { Notification, NotificationType } from '../../api';
import { formatTimeAgo } from '../../helpers/cityTime';
import { buildNotificationText } from '../../helpers/notificationText';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { radius, type Tone } from '../../theme';
import { AppText, Card, Column, createThemedStyles, IconTile, Row } from '../ui';

const SYMBOLS: Record<NotificationType, [LucideIcon, Tone]> = {
  seat_assigned: [Armchair, 'success'],
  request_rejected: [ClipboardList, 'danger'],
  request_note: [ClipboardList, 'accent'],
  hold_expiring: [Hourglass, 'warning'],
  hold_expired: [Hourglass, 'danger'],
  payment_succeeded: [Wallet, 'success'],
  payment_failed: [Wallet, 'danger'],
  refund_flagged: [Wallet, 'warning'],
  refund_settled: [Wallet, 'success'],
  renewal_reminder: [CalendarClock, 'warning'],
  subscription_expired: [Star, 'accent'],
  seat_moved: [Armchair, 'accent'],
  pickup_changed: [MapPin, 'accent'],
  trip_started: [Bus, 'accent'],
  driver_near: [Bus, 'accent'],
  driver_arrived: [MapPin, 'success'],
  no_show: [MapPin, 'warning'],
  trip_cancelled: [Bus, 'danger'],
  trip_reopened: [Bus, 'success'],
  trip_substituted: [Bus, 'warning'],
  line_closure: [CalendarX, 'warning'],
  line_reopened: [CalendarClock, 'success'],
  announcement: [Megaphone, 'accent'],
  support_reply: [Headset, 'accent'],
  emergency_acknowledged: [Siren, 'success'],
  trip_assigned: [Bus, 'accent'],
  refund_required: [Wallet, 'warning'],
  emergency_raised: [Siren, 'danger'],
  support_message: [Headset, 'accent'],
};

interface NotificationRowProps {
  notification: Notification;
  now: number;
  timeZone: string;
  onPress: () => void;
}

export function NotificationRow({ notification, now, timeZone, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { title, message, details } = buildNotificationText(notification, timeZone);
  const [icon, tone] = SYMBOLS[notification.type];
  const isUnread = notification.readAt === null;
  const time = formatTimeAgo(notification.createdAt, now, timeZone);
  return (
    <Card
      onPress={onPress}
      label={joinDetails(isUnread && t('notifications.unread'), title, message, details, time)}
    >
      <Row align="flex-start">
        <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} isRound />
        <Column gap="xs" flex={1}>
          <Row gap="sm">
            <AppText variant="label" weight={isUnread ? 'bold' : 'medium'} style={styles.title}>
              {title}
            </AppText>
            {isUnread && <View style={styles.unreadDot} />}
          </Row>
          <AppText variant="caption" color={isUnread ? 'text' : 'textSecondary'}>
            {message}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          )}
          <AppText variant="micro" color={isUnread ? 'accent' : 'textSecondary'}>
            {time}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: { flex: 1 },
  unreadDot: { width: 9, height: 9, borderRadius: radius.full, backgroundColor: colors.accent },
}));
