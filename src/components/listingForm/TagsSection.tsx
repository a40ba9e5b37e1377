import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import type { ListingFormValues } from '../../store/listingFormValues';
import { Chip } from '../ui/Chip';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { FieldCounter } from './FieldCounter';
import { type FieldState, ListingField } from './ListingField';
import { mergeTags, TAG_SEPARATOR_PATTERN, validateTags } from './tags';

function TagsInput({
  value: text,
  onChange,
  error,
}: FieldState<'tagInput'>): ReactElement {
  const form = useFormContext<ListingFormValues>();
  const tags = useWatch({ control: form.control, name: 'tags' });

  const setTags = (nextTags: string[]): void => {
    form.setValue('tags', nextTags, { shouldDirty: true });
    form.clearErrors('tagInput');
  };

  const commitText = (committedText: string): void => {
    const mergedTags = mergeTags(tags, committedText);
    if (validateTags(mergedTags) === undefined) {
      setTags(mergedTags);
      onChange('');
    } else {
      onChange(committedText);
      void form.trigger('tagInput');
    }
  };

  return (
    <View style={tw`gap-2.5`}>
      <TextField
        label="Tags"
        labelAccessory={
          <FieldCounter count={tags.length} maxCount={LIMITS.tags.maxItems} />
        }
        placeholder="e.g. s13, 5x114.3, coilovers"
        hint={tags.length === 0 ? 'Words that buyers search for.' : ''}
        error={error}
        value={text}
        onChangeText={nextText =>
          TAG_SEPARATOR_PATTERN.test(nextText)
            ? commitText(nextText)
            : onChange(nextText)
        }
        onSubmitEditing={() => commitText(text)}
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        trailing={
          text.trim() !== '' && (
            <TextButton label="Add tag" onPress={() => commitText(text)} />
          )
        }
      />
      {tags.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2.5`}>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Remove tag ${tag}`}
              trailingIcon={X}
              onPress={() => setTags(tags.filter(other => other !== tag))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function TagsSection(): ReactElement {
  return (
    <ListingField
      name="tagInput"
      validate={(text, { tags }) => validateTags(mergeTags(tags, text))}
    >
      {field => <TagsInput {...field} />}
    </ListingField>
  );
}
