// Home's empty state.
import Plus from 'lucide-react-native/icons/plus';

import { t } from '../../strings';
import { AppText, Button, Card, Column, Illustration } from '../ui';

interface NoSubscriptionCardProps {
  hasRiddenBefore: boolean;
  onNewRequest: () => void;
}

export function NoSubscriptionCard({ hasRiddenBefore, onNewRequest }: NoSubscriptionCardProps) {
  return (
    <Card gap="lg">
      <Column gap="xs" align="center">
        <Illustration name="seat" width={168} />
        <AppText role="heading" variant="title" isCentered>
          {t(hasRiddenBefore ? 'home.empty.returningTitle' : 'home.empty.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('home.empty.message')}
        </AppText>
      </Column>
      <Button label={t('home.actions.newRequest')} icon={Plus} onPress={onNewRequest} />
    </Card>
  );
}
