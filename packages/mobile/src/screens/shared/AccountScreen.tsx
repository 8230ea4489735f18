// The account tab of every role: profile, appearance, the rider's menu and sign-out.
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Headset from 'lucide-react-native/icons/headset';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import {
  AppText,
  Avatar,
  Card,
  Column,
  ConfirmationSheet,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Row,
  Screen,
  SectionTitle,
  SegmentedControl,
} from '../../components/ui';
import { useAppearance } from '../../context/AppearanceContext';
import { useQueuedEmergencyCount } from '../../context/EmergencyQueueContext';
import { useSession } from '../../context/SessionContext';
import { formatPhone, joinDetails } from '../../helpers/text';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { useSignOut } from '../../hooks/useProfile';
import type { RiderNavigation } from '../../navigation/parameters';
import { t } from '../../strings';

const APPEARANCE_OPTIONS = [
  { value: 'system' as const, label: t('account.appearance.system'), icon: Smartphone },
  { value: 'light' as const, label: t('account.appearance.light'), icon: Sun },
  { value: 'dark' as const, label: t('account.appearance.dark'), icon: Moon },
];

function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const signOut = useSignOut();
  const queuedReportCount = useQueuedEmergencyCount();
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={signOut}
      icon={LogOut}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      isDestructive
    >
      {queuedReportCount > 0 && (
        <Notice
          tone="danger"
          icon={Siren}
          title={t('account.signOut.queuedReportTitle')}
          message={t('account.signOut.queuedReportMessage')}
        />
      )}
    </ConfirmationSheet>
  );
}

export function AccountScreen() {
  // The rider's routes include the shared ones, and only riders see the rows that open the others.
  const navigation = useNavigation<RiderNavigation>();
  const { user } = useSession();
  const { preference, setPreference } = useAppearance();
  const unreadCount = useUnreadNotificationCount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isRider = user.role === 'rider';
  const roleLabel =
    isRider && user.riderType
      ? t(`account.riderTypes.${user.riderType}`)
      : t(`account.roles.${user.role}`);

  return (
    <Screen title={t('account.title')}>
      <Card>
        <Row>
          <Avatar name={user.fullName} size={56} />
          <Column gap="xs" flex={1}>
            <AppText variant="heading">{user.fullName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(roleLabel, formatPhone(user.phone))}
            </AppText>
          </Column>
          <IconButton
            icon={Pencil}
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
      </Card>
      <ListCard>
        {isRider && (
          <ListRow
            icon={Ticket}
            title={t('account.subscription')}
            onPress={() => navigation.navigate('Subscription')}
          />
        )}
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Notifications')}
        />
        {isRider && (
          <ListRow
            icon={Headset}
            title={t('account.support')}
            onPress={() => navigation.navigate('SupportThreads')}
          />
        )}
      </ListCard>
      <Column gap="sm">
        <SectionTitle title={t('account.appearance.title')} />
        <SegmentedControl
          label={t('account.appearance.title')}
          options={APPEARANCE_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </Column>
      <ListCard>
        <ListRow
          icon={LogOut}
          title={t('account.signOut.action')}
          hasChevron={false}
          onPress={() => setIsSignOutOpen(true)}
        />
        {isRider && (
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('account.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListCard>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
