import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { createFakePlatform } from '../../../../test/fakePlatform';
import { PlatformContext } from '../../../platform/PlatformContext';
import type { CachedImageProps } from '../../../platform/types';
import { Photo } from '../Photo';

/** Like a native image on a slow network, it keeps its first picture when `uri` changes. */
function SlowImage({ uri }: CachedImageProps) {
  const [displayedUri] = useState(uri);
  return <View testID={displayedUri} />;
}

it('drops the previous image when its row is recycled', () => {
  const platform = createFakePlatform({ CachedImage: SlowImage });
  const buildPhoto = (uri: string) => (
    <PlatformContext value={platform}>
      <Photo uri={uri} style={null} />
    </PlatformContext>
  );
  render(buildPhoto('first.jpg'));

  screen.rerender(buildPhoto('second.jpg'));

  expect(screen.getByTestId(/jpg/, { includeHiddenElements: true })).toHaveProp(
    'testID',
    'second.jpg',
  );
});
