import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { FormScrollView } from '../layout/FormScrollView';
import { CategorySection } from './CategorySection';
import type { ListingContent } from './conversion';
import { FieldAnchorContext, useFieldAnchors } from './fieldAnchors';
import { ListingTextField } from './ListingTextField';
import { LocationSection } from './LocationSection';
import { PartSection } from './PartSection';
import { PhotosSection } from './PhotosSection';
import { PriceSection } from './PriceSection';
import { SubmitBar } from './SubmitBar';
import { TagsSection } from './TagsSection';
import { useListingSubmit } from './useListingSubmit';
import { validateDescription, validateTitle } from './validation';
import { VideoSection } from './VideoSection';

export type ListingFormProps = {
  submitLabel: string;
  offlineLabel: string;
  /** Follows the last field. */
  footer?: ReactElement;
  /** A rejection is shown at its fields, or above the button. */
  onSave: (content: ListingContent) => Promise<void>;
};

/** The fields and the submit button of Sell and Edit. */
export function ListingForm({
  submitLabel,
  offlineLabel,
  footer,
  onSave,
}: ListingFormProps): ReactElement {
  const { anchors, scrollRef, contentRef, scrollToFields } = useFieldAnchors();
  const { submit, isSubmitting, error } = useListingSubmit({
    save: onSave,
    isFieldShown: name => anchors.has(name),
    scrollToFields,
  });
  return (
    <FieldAnchorContext value={anchors}>
      <FormScrollView ref={scrollRef}>
        {/* A change made while the uploads finish would not be saved, so the fields are locked. */}
        <View
          ref={contentRef}
          collapsable={false}
          pointerEvents={isSubmitting ? 'none' : 'auto'}
          style={tw`gap-4.5`}
        >
          <PhotosSection />
          <ListingTextField
            name="title"
            label="Title"
            placeholder="What are you selling?"
            countedLength={LIMITS.title.maxLength}
            validate={validateTitle}
          />
          <CategorySection />
          <PriceSection />
          <ListingTextField
            name="description"
            label="Description"
            placeholder="Condition, what it fits, why you’re selling"
            multiline
            countedLength={LIMITS.description.maxLength}
            validate={validateDescription}
          />
          <PartSection />
          <TagsSection />
          <VideoSection />
          <LocationSection />
          {footer}
        </View>
      </FormScrollView>
      <SubmitBar
        label={submitLabel}
        offlineLabel={offlineLabel}
        isSubmitting={isSubmitting}
        error={error}
        onSubmit={submit}
      />
    </FieldAnchorContext>
  );
}
