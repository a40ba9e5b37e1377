import { parseVideoId } from '../youtubeLink';

it.each([
  'youtube.com/shorts/aB3_-xY9kLm?si=x',
  ' m.youtube.com/watch?t=9&v=aB3_-xY9kLm ',
  'HTTPS://Youtu.be/aB3_-xY9kLm',
  'https://www.youtube.com/watch?v=aB3_-xY9kLm&list=PL1',
])('finds the video id in "%s"', link => {
  expect(parseVideoId(link)).toBe('aB3_-xY9kLm');
});

it.each([
  'youtu.be/aB3_-xY9kLmX',
  'youtube.com/playlist?list=aB3_-xY9kLm',
  'youtube.com.example.com/watch?v=aB3_-xY9kLm',
  'notyoutube.com/watch?v=aB3_-xY9kLm',
  'aB3_-xY9kLm',
])('refuses "%s"', link => {
  expect(parseVideoId(link)).toBeNull();
});
