// Home's one-row prompts: renew the subscription, and rate the month that ended.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Star from 'lucide-react-native/icons/star';

import type { RatingOffer, RenewalOffer } from '../../api';
import { formatRelativeDate } from '../../helpers/dates';
import { t } from '../../strings';
import { Button, ListCard, ListRow } from '../ui';

interface RenewalPromptProps {
  offer: RenewalOffer;
  today: string;
  onRenew: () => void;
}

export function RenewalPrompt({ offer, today, onRenew }: RenewalPromptProps) {
  return (
    <ListCard>
      <ListRow
        icon={CalendarClock}
        tone="warning"
        title={t('home.renewal.title')}
        subtitle={t('home.renewal.message', { date: formatRelativeDate(offer.lastDate, today) })}
        trailing={<Button label={t('home.renewal.action')} size="small" onPress={onRenew} />}
      />
    </ListCard>
  );
}

export function RatingPrompt({ offer, onPress }: { offer: RatingOffer; onPress: () => void }) {
  return (
    <ListCard>
      <ListRow
        icon={Star}
        tone="warning"
        title={t('home.rating.title')}
        subtitle={t('home.rating.message', { lineName: offer.lineName })}
        onPress={onPress}
      />
    </ListCard>
  );
}
