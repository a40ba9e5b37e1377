import { type ReactElement, useEffect } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ActionBar } from '../../components/layout/ActionBar';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { UnsavedChangesGuard } from '../../components/layout/UnsavedChangesGuard';
import { ListingPrice } from '../../components/listing/ListingPrice';
import type { ListingCardProps } from '../../components/listing/types';
import { FieldCounter } from '../../components/listingForm/FieldCounter';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { OnlineSubmitButton } from '../../components/ui/OnlineSubmitButton';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { useCreateReviewMutation } from '../../services/api/reviewsApi';
import type { Schemas } from '../../services/api/types';
import { countCharacters, formatNumber } from '../../utils/text';
import { StarField } from './StarField';

type ReviewValues = Schemas['ReviewCreation'];

const { minLength, maxLength } = LIMITS.reviewText;

function validateText(text: string): true | string {
  const count = countCharacters(text.trim());
  return (
    (count >= minLength && count <= maxLength) ||
    `Write ${minLength} to ${formatNumber(maxLength)} characters`
  );
}

function TextCounter(): ReactElement {
  const text = useWatch<ReviewValues, 'text'>({ name: 'text' });
  return (
    <FieldCounter count={countCharacters(text.trim())} maxCount={maxLength} />
  );
}

function ReviewedListing({ listing }: ListingCardProps): ReactElement {
  return (
    <Card style={tw`flex-row items-center gap-3 p-2.5`}>
      <Photo uri={listing.thumbnailUrl} style={tw`size-14 rounded-input`} />
      <View style={tw`flex-1`}>
        <Text variant="cardTitle" numberOfLines={2}>
          {listing.title}
        </Text>
        <ListingPrice listing={listing} />
      </View>
    </Card>
  );
}

export function WriteReviewScreen({
  navigation,
  route,
}: RootScreenProps<'WriteReview'>): ReactElement {
  const { listing } = route.params;
  const showToast = useShowToast();
  const [createReview, { isSuccess }] = useCreateReviewMutation();
  const form = useForm<ReviewValues>({ defaultValues: { stars: 0, text: '' } });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, async values => {
    await createReview({ listingId: listing.id, ...values }).unwrap();
  });

  // The screen can close only after the render that lifts the guard.
  useEffect(() => {
    if (isSuccess) {
      showToast({ message: 'Review posted. Thanks!' });
      navigation.goBack();
    }
  }, [isSuccess, navigation, showToast]);

  return (
    <Screen>
      <StackHeader title="Write Review" />
      <FormProvider {...form}>
        <FormScrollView>
          <ReviewedListing listing={listing} />
          <Controller
            control={form.control}
            name="stars"
            rules={{ min: { value: 1, message: 'Choose 1 to 5 stars' } }}
            render={({ field, fieldState }) => (
              <StarField
                stars={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={form.control}
            name="text"
            rules={{ validate: validateText }}
            label="Your review"
            labelAccessory={<TextCounter />}
            placeholder="Was it as described? How was the seller to deal with?"
            hint="Reviews are public and show your name."
            multiline
          />
        </FormScrollView>
        <ActionBar>
          <OnlineSubmitButton
            label="Post review"
            offlineLabel="Connect to post"
            error={errors.root?.message}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
        <UnsavedChangesGuard
          message="Your review hasn’t been posted."
          isSaved={isSuccess}
        />
      </FormProvider>
    </Screen>
  );
}
