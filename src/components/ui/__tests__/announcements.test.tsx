import { render, screen } from '@testing-library/react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo } from 'react-native';

import { ErrorState } from '../ErrorState';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces a screen that failed to load', () => {
  render(
    <ErrorState title="Couldn’t load" error={undefined} onRetry={jest.fn()} />,
  );

  expect(announce).toHaveBeenCalledWith(
    expect.stringMatching(/^Couldn’t load\./),
  );
});

it('announces a section that failed to load', () => {
  render(
    <Notice
      icon={TriangleAlert}
      iconColor="danger"
      message="Couldn’t load the parts."
      action={{ label: 'Retry', onPress: jest.fn() }}
    />,
  );

  expect(announce).toHaveBeenCalledWith('Couldn’t load the parts.');
});

it('gives a field its error as the screen reader’s hint', () => {
  render(<TextField label="Title" error="Enter a title" />);

  expect(screen.getByHintText('Enter a title')).toBeOnTheScreen();
});
