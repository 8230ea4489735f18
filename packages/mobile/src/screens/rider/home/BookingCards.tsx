// The top of Home: the subscription or the request, today's trips, and whatever awaits the rider.
import { useNavigation } from '@react-navigation/native';

import type { Home } from '../../../api';
import { SubscriptionCard } from '../../../components/booking/SubscriptionCard';
import { NoSubscriptionCard } from '../../../components/home/NoSubscriptionCard';
import { OpenRequestCard } from '../../../components/home/OpenRequestCard';
import { RatingPrompt, RenewalPrompt } from '../../../components/home/Prompts';
import { RequestHero } from '../../../components/home/RequestHero';
import { Notice } from '../../../components/ui';
import { useCity } from '../../../context/CityContext';
import { formatRelativeDate } from '../../../helpers/dates';
import { useServerTime } from '../../../hooks/useServerTime';
import type { RiderNavigation } from '../../../navigation/parameters';
import { t } from '../../../strings';
import { TodayTripsCard } from './TodayTripsCard';

export function hasNoBooking({ periods, request }: Home): boolean {
  return periods.length === 0 && (request === null || request.status === 'rejected');
}

interface BookingCardsProps {
  home: Home;
  onSelectDate: (date: string) => void;
}

export function BookingCards({ home, onSelectDate }: BookingCardsProps) {
  const navigation = useNavigation<RiderNavigation>();
  const { today, timeZone } = useCity();
  const now = useServerTime();
  const { request, renewal, ratingOffer } = home;
  const [period, prepaidPeriod] = home.periods;
  const openRequest = request?.status === 'rejected' ? null : request;
  const showRequest = (requestId: number) => navigation.navigate('RequestDetail', { requestId });
  const pay = (requestId: number) => navigation.navigate('Pay', { requestId });

  return (
    <>
      {period && (
        <SubscriptionCard
          subscription={period}
          today={today}
          onPress={() => navigation.navigate('Subscription')}
        />
      )}
      {!period && openRequest && (
        <RequestHero request={openRequest} onPress={() => showRequest(openRequest.id)} />
      )}
      {(period || home.trips.length > 0) && (
        <TodayTripsCard
          home={home}
          onTrack={tripId => navigation.navigate('LiveTrip', { tripId })}
          onSelectDate={onSelectDate}
        />
      )}
      {renewal && (
        <RenewalPrompt offer={renewal} today={today} onRenew={() => pay(renewal.requestId)} />
      )}
      {prepaidPeriod && (
        <Notice
          tone="success"
          message={t('home.renewal.prepaid', {
            date: formatRelativeDate(prepaidPeriod.startDate, today),
          })}
        />
      )}
      {openRequest && (
        <OpenRequestCard
          request={openRequest}
          now={now}
          timeZone={timeZone}
          onOpen={() => showRequest(openRequest.id)}
          onPay={() => pay(openRequest.id)}
        />
      )}
      {request?.status === 'rejected' && (
        <Notice
          tone="warning"
          title={t('home.request.rejected')}
          message={request.staffNote}
          actionLabel={t('home.request.details')}
          onAction={() => showRequest(request.id)}
        />
      )}
      {ratingOffer && (
        <RatingPrompt
          offer={ratingOffer}
          onPress={() =>
            navigation.navigate('RateMonth', { subscriptionId: ratingOffer.subscriptionId })
          }
        />
      )}
      {hasNoBooking(home) && (
        <NoSubscriptionCard
          hasRiddenBefore={ratingOffer !== null}
          onNewRequest={() => navigation.navigate('NewRequest')}
        />
      )}
    </>
  );
}
