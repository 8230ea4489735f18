// Rates an ended subscription on three criteria, with an optional comment and photo.
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { PhotoField } from '../../components/ratings/PhotoField';
import { StarInput } from '../../components/ratings/Stars';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  FormTextField,
  ListCard,
  QueryState,
  Row,
  Screen,
} from '../../components/ui';
import { RATING_CRITERIA, ratingSchema, type RatingValues } from '../../helpers/ratingSchema';
import { joinDetails } from '../../helpers/text';
import { useCreateRating, useRatableSubscription, useSkipRating } from '../../hooks/useRatings';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RiderScreenProps } from '../../navigation/parameters';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';

const DEFAULT_VALUES: RatingValues = {
  punctuality: 0,
  conduct: 0,
  cleanliness: 0,
  comment: '',
  photo: null,
};

export function RateMonthScreen({ navigation, route }: RiderScreenProps<'RateMonth'>) {
  const { subscriptionId } = route.params;
  const query = useRatableSubscription(subscriptionId);
  const form = useForm({ resolver: zodResolver(ratingSchema), defaultValues: DEFAULT_VALUES });
  const rate = useCreateRating(subscriptionId, { onError: error => showFormError(form, error) });
  const skip = useSkipRating({ onSuccess: () => navigation.goBack() });
  const isRated = rate.isSuccess || !!query.data?.isRated;
  const guard = useUnsavedChangesGuard(form.formState.isDirty && !isRated);

  if (isRated) {
    return (
      <Screen
        title={t('ratings.title')}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          illustration="star"
          title={t('ratings.thanksTitle')}
          message={t('ratings.thanksMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('ratings.title')}
      footer={
        query.data && (
          <Row gap="sm">
            <Button
              label={t('ratings.submit')}
              flex={2}
              isLoading={rate.isPending}
              onPress={form.handleSubmit(values => rate.mutate(values))}
            />
            <Button
              label={t('ratings.skip')}
              variant="secondary"
              flex={1}
              isLoading={skip.isPending}
              isDisabled={rate.isPending}
              onPress={() => skip.mutate({ path: { subscriptionId } })}
            />
          </Row>
        )
      }
    >
      <QueryState query={query}>
        {({ lineName, driverName }) => (
          <>
            <Column gap="none">
              <AppText role="heading" variant="heading">
                {t('ratings.question')}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {joinDetails(lineName, t('ratings.driver', { name: driverName }))}
              </AppText>
            </Column>
            <ListCard>
              {RATING_CRITERIA.map(criterion => (
                <Controller
                  key={criterion}
                  control={form.control}
                  name={criterion}
                  render={({ field, fieldState }) => (
                    <StarInput
                      label={t(`ratings.criteria.${criterion}`)}
                      value={field.value}
                      onChange={field.onChange}
                      error={fieldState.error?.message}
                    />
                  )}
                />
              ))}
            </ListCard>
            <FormTextField
              control={form.control}
              name="comment"
              label={t('ratings.comment')}
              placeholder={t('ratings.commentPlaceholder')}
              hint={t('ratings.commentHint')}
              multiline
            />
            <Controller
              control={form.control}
              name="photo"
              render={({ field, fieldState }) => (
                <PhotoField
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          </>
        )}
      </QueryState>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
