import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal } from '@test/fake-server';
import { aStylist } from '@test/people';
import { aPhoto } from '@test/photos';
import { NOW, renderScreen } from '@test/render';
import type { Review } from '@tresse/contract/reviews/schemas';
import { Alert } from 'react-native';

import { MyReviewsScreen } from './my-reviews-screen';
import { ProviderReviews } from './provider-reviews';

const review: Review = {
  id: '00000000-0000-4000-8000-0000000000e1',
  stars: 4,
  text: 'Neat partings.',
  photos: [aPhoto()],
  isOwn: false,
  authorName: null,
  serviceName: 'Knotless',
  visitMonth: '2027-02',
  reply: null,
  repliedAt: null,
  hidden: false,
  createdAt: NOW,
};
const page = (item: Review) => ({ items: [item], nextCursor: null });
const rating = { ratingAvg: 4.25, ratingCount: 4, ratingBreakdown: [0, 0, 0, 3, 1] };

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a profile shows the breakdown, the latest reviews and the way to the rest', async () => {
  const provider = { id: aStylist().id, displayName: 'Fatou', ...rating };
  const { url } = await renderScreen(<ProviderReviews provider={provider} />, {
    answers: { listProviderReviews: page({ ...review, reply: 'Thank you', repliedAt: NOW }) },
  });

  await screen.findByText('Former client');
  expect(screen.getByText('Verified visit: Knotless, February 2027')).toBeOnTheScreen();
  expect(screen.getByText('Fatou replied')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 stars, 3 reviews')).toHaveAccessibilityValue({ now: 75 });

  fireEvent.press(screen.getByText('See all 4 reviews'));
  expect(url()).toBe(`/stylists/${provider.id}/reviews`);
});

test('a reply survives a failure and a slip of the thumb, and is then shown', async () => {
  const asked = jest.spyOn(Alert, 'alert');
  const { server } = await renderScreen(<MyReviewsScreen />, {
    as: aStylist(),
    answers: {
      getMyRating: rating,
      listMyReviews: page(review),
      replyToReview: refusal('internal'),
    },
  });
  await press('Reply to Former client');
  fireEvent.changeText(screen.getByLabelText('Your reply'), 'See you soon');
  await press('Publish reply');
  await screen.findByText(/Something went wrong/);
  await press('Close');
  await waitFor(() => expect(asked.mock.lastCall?.[0]).toBe('Leave without saving?'));

  const answered = { ...review, reply: 'See you soon', repliedAt: NOW };
  server.answer({ replyToReview: answered, listMyReviews: page(answered) });
  await press('Publish reply');
  await screen.findByText('See you soon');
  expect(server.received('replyToReview').at(-1)).toEqual({ id: review.id, text: 'See you soon' });
  expect(screen.queryByRole('button', { name: 'Reply to Former client' })).toBeNull();
});
