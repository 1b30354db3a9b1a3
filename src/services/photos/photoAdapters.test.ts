import { ImageManipulator } from 'expo-image-manipulator';

import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { convertToJpeg } from './convertToJpeg';
import { createJpegPart } from './createJpegPart';
import { uploadJpeg } from './uploadJpeg';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockImage(width: number, height: number) {
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///out.${format}` });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

test.each([
  [4000, 3000, [{ width: 1600 }]],
  [3000, 4000, [{ height: 1600 }]],
  [800, 600, []],
])('a %i by %i image becomes a JPEG, resized with %j', async (width, height, expectedSizes) => {
  const context = mockImage(width, height);

  const uri = await convertToJpeg('file:///in.heic');

  expect(uri).toBe('file:///out.jpeg');
  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('the file descriptor is sent unchanged in a multipart body', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  mockApi.onPost(matchPath('/media')).reply(201, { url: 'url' });
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  await uploadJpeg(await createJpegPart('file:///a.jpg'), options);

  expect(append.mock.calls).toEqual([
    ['file', { uri: 'file:///a.jpg', name: 'photo.jpg', type: 'image/jpeg' }],
  ]);
  expect(getRequests('/media')[0]?.headers?.['Content-Type']).toBe('multipart/form-data');
});
