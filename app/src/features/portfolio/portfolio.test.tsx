import { fireEvent, screen } from '@testing-library/react-native';
import { aStylist } from '@test/people';
import { aPhoto } from '@test/photos';
import { pass, renderScreen } from '@test/render';
import { aService, idOf } from '@test/stylists';
import { refusal } from '@test/fake-server';
import type { OwnPortfolioItem } from '@tresse/contract/portfolio/schemas';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { PortfolioScreen } from './portfolio-screen';

const mockUpload = jest.fn();
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        width: 3024,
        height: 4032,
        release: jest.fn(),
        saveAsync: async () => ({ uri: `${uri}-shrunk` }),
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: jest.fn((uri: string) => ({
    upload: (url: string, options: object) => mockUpload(uri, url, options),
  })),
}));

function anItem(number: number, changes?: Partial<OwnPortfolioItem>): OwnPortfolioItem {
  const photo = aPhoto(number);
  const caption = `Look ${number}`;
  return { id: photo.id, photo, caption, skill: 'braids', serviceId: null, ...changes };
}

async function openEditor(items: OwnPortfolioItem[] = []) {
  const { server } = await renderScreen(<PortfolioScreen />, {
    as: aStylist(),
    answers: {
      listPortfolio: () => ({ items, nextCursor: null }),
      addPortfolioItem: ({ photoId }) => {
        const item = anItem(Number(photoId.slice(-2)));
        items.push(item);
        return item;
      },
    },
  });
  return server;
}

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const stored = (number: number) => ({ status: 200, body: JSON.stringify(aPhoto(number)) });

beforeEach(() => mockUpload.mockReset());

test('pictures are shrunk and sent in order, and one that fails is sent again', async () => {
  mockUpload.mockRejectedValueOnce(new Error('No network'));
  mockUpload.mockResolvedValueOnce(stored(2)).mockResolvedValueOnce(stored(1));
  await openEditor();
  await screen.findByText('Show your work');
  await press('Add photos');
  await press('Choose from library');

  await screen.findByText('Look 2');
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  await press('Send photo 1 again');
  await screen.findByText('Look 1');

  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
  expect(mockUpload.mock.calls.map(([uri]) => uri)).toEqual([
    'file:///a-shrunk',
    'file:///b-shrunk',
    'file:///a-shrunk',
  ]);
  expect(mockUpload).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.stringMatching(/\/api\/v1\/photos$/),
    expect.objectContaining({ fieldName: 'file', headers: { Authorization: 'Bearer token' } }),
  );
});

test('only what there is room for is sent', async () => {
  mockUpload.mockResolvedValue(stored(30));
  await openEditor(Array.from({ length: 29 }, (_, index) => anItem(index + 1)));
  await screen.findByText('29 of 30 photos');
  await press('Add photos');
  await press('Choose from library');

  await screen.findByText('30 of 30 photos');
  expect(screen.getByText('There was room for only the first photo.')).toBeOnTheScreen();
  expect(screen.getByText(/Your portfolio is full/)).toBeOnTheScreen();
  expect(mockUpload).toHaveBeenCalledTimes(1);
});

test('a denied camera points to the settings, and leaves the library open', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await openEditor();
  await screen.findByText('Show your work');
  await press('Add photos');
  await press('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByText('Choose from library')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a hidden photo is marked, and a move that fails is undone', async () => {
  const server = await openEditor([anItem(1, { photo: null }), anItem(2)]);
  server.answer({ movePortfolioItem: refusal('internal') });
  await screen.findByText('Hidden by our curators');
  await press('Reorder');
  await press('Move photo 2 earlier');
  expect(screen.getByLabelText('Photo 1: Look 2')).toBeOnTheScreen();

  await pass(100);
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 2: Look 2')).toBeOnTheScreen();
});

test('a photo is bookable only while its service is on the menu', async () => {
  const services = [aService({ id: idOf(1) }), aService({ id: idOf(2), active: false })];
  const items = services.map(({ id }, index) => anItem(index + 1, { serviceId: id }));
  await renderScreen(<PortfolioScreen />, {
    as: aStylist(),
    answers: {
      listPortfolio: () => ({ items, nextCursor: null }),
      listServices: { items: services },
    },
  });
  expect(await screen.findByRole('button', { name: /Bookable/ })).toHaveTextContent(/Look 1/);
});
