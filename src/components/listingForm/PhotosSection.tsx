import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { addPhotos, releasePhotos } from '../../services/uploads/listingPhotos';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type ListingFormValues,
  type ListingPhoto,
  listLocalPhotoNames,
} from '../../store/listingFormValues';
import { selectUpload } from '../../store/listingUploadsSlice';
import type { RootState } from '../../store/types';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { Field } from '../ui/Field';
import { useSheet } from '../ui/useSheet';
import { AddPhotoTile } from './AddPhotoTile';
import { FieldCounter } from './FieldCounter';
import { type FieldState, ListingField } from './ListingField';
import { PhotoOrderSheet } from './PhotoOrderSheet';
import { PhotoTile } from './PhotoTile';

const { minItems, maxItems } = LIMITS.imageIds;

function selectFailureMessage(
  state: RootState,
  photos: ListingPhoto[],
): string | undefined {
  const [message] = photos.flatMap(({ id }, index) => {
    const upload = selectUpload(state, id);
    return upload?.status === 'failed'
      ? `Photo ${index + 1}: ${upload.message}`
      : [];
  });
  return message;
}

function PhotosInput({
  value: photos,
  onChange,
  error,
}: FieldState<'photos'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useFormContext<ListingFormValues>();
  const sourceSheet = useSheet();
  const orderSheet = useSheet();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const failure = useAppSelector(state => selectFailureMessage(state, photos));

  // The gallery can take seconds to deliver its files, during which the photos can change.
  const appendPhotos = (uris: string[]): void => {
    const currentPhotos = form.getValues('photos');
    const fittingUris = uris.slice(0, maxItems - currentPhotos.length);
    onChange([...currentPhotos, ...dispatch(addPhotos(fittingUris))]);
  };
  const removePhoto = (photo: ListingPhoto): void => {
    onChange(photos.filter(({ id }) => id !== photo.id));
    void dispatch(releasePhotos(listLocalPhotoNames([photo])));
  };

  const moveSelectedPhoto = (targetIndex: number): void => {
    const reorderedPhotos = [...photos];
    const movedPhotos = reorderedPhotos.splice(selectedIndex, 1);
    reorderedPhotos.splice(targetIndex, 0, ...movedPhotos);
    onChange(reorderedPhotos);
  };

  return (
    <>
      <Field
        label="Photos"
        labelAccessory={
          <FieldCounter count={photos.length} maxCount={maxItems} />
        }
        hint={photos.length > 1 ? 'Tap a photo to change the order.' : ''}
        error={failure ?? error}
      >
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={tw`-mx-margin`}
          contentContainerStyle={tw`grow gap-2 px-margin`}
        >
          {photos.length < maxItems && (
            <AddPhotoTile
              isWide={photos.length === 0}
              hasError={photos.length === 0 && Boolean(error)}
              onPress={sourceSheet.open}
            />
          )}
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              index={index}
              onPress={() => {
                setSelectedIndex(index);
                orderSheet.open();
              }}
              onRemove={() => removePhoto(photo)}
            />
          ))}
        </ScrollView>
      </Field>
      <PhotoSourceSheet
        sheet={sourceSheet}
        title="Add photos"
        maxCount={maxItems - photos.length}
        onPick={appendPhotos}
      />
      <PhotoOrderSheet
        sheet={orderSheet}
        index={selectedIndex}
        photoCount={photos.length}
        onMove={moveSelectedPhoto}
      />
    </>
  );
}

export function PhotosSection(): ReactElement {
  return (
    <ListingField
      name="photos"
      validate={photos =>
        photos.length < minItems ? 'Add at least one photo' : undefined
      }
    >
      {field => <PhotosInput {...field} />}
    </ListingField>
  );
}
