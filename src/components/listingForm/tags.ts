import { LIMITS } from '../../constants/limits';
import { countCharacters } from '../../utils/text';

export const TAG_SEPARATOR_PATTERN = /[,，、\n]/;

function normalizeTag(text: string): string {
  return text
    .trim()
    .replace(/^#+\s*/, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** Adds the comma-separated tags of `text`, without duplicates. */
export function mergeTags(tags: string[], text: string): string[] {
  const addedTags = text.split(TAG_SEPARATOR_PATTERN).map(normalizeTag);
  return [...new Set([...tags, ...addedTags.filter(Boolean)])];
}

export function validateTags(tags: string[]): string | undefined {
  const { maxItems, items } = LIMITS.tags;
  const invalidTag = tags.find(tag => {
    const length = countCharacters(tag);
    return length < items.minLength || length > items.maxLength;
  });
  if (invalidTag !== undefined) {
    return `Each tag needs ${items.minLength} to ${items.maxLength} characters`;
  }
  return tags.length > maxItems ? `Use at most ${maxItems} tags` : undefined;
}
