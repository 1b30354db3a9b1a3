import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';

import { convertToJpeg } from '../../services/photos/convertToJpeg';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { AvatarField } from './AvatarField';
import { PhotosField } from './PhotosField';

jest.mock('expo-image-picker');
jest.mock('../../services/photos/convertToJpeg', () => ({
  convertToJpeg: jest.fn(async (uri) => `${uri}.jpg`),
}));

const onChange = jest.fn();
const onStatusChange = jest.fn();

function PhotoForm({ initialUrls = [] }: { initialUrls?: string[] }) {
  const [urls, setUrls] = useState(initialUrls);
  return (
    <PhotosField
      hasCover
      value={urls}
      maxCount={3}
      onStatusChange={onStatusChange}
      onChange={(nextUrls) => {
        setUrls(nextUrls);
        onChange(nextUrls);
      }}
    />
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function choosePhotos(photoCount: number, openerName = 'Add photos') {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: Array.from({ length: photoCount }, (_, index) => ({
      uri: `file:///${index}`,
      width: 1,
      height: 1,
    })),
  });
  await pressButton(openerName);
  await pressButton('Choose from library');
}

function acceptUploads() {
  mockApi.onPost(matchPath('/media')).reply(() => [201, { url: `url${mockApi.history.length}` }]);
}

test('chosen photos are appended in order, up to the maximum', async () => {
  acceptUploads();
  await renderWithProviders(<PhotoForm initialUrls={['old']} />);

  await choosePhotos(5);

  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(['old', 'url1', 'url2']));
  expect(onStatusChange.mock.calls.flat()).toEqual(['idle', 'uploading', 'idle']);
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('a failed upload is retried without choosing the photo again', async () => {
  mockApi.onPost(matchPath('/media')).networkErrorOnce();
  acceptUploads();
  await renderWithProviders(<PhotoForm />);
  await choosePhotos(1);

  await pressButton('Retry photo 1');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['url2']));
});

test('a 413 names the size limit and blocks the form', async () => {
  mockApi.onPost(matchPath('/media')).reply(413, { code: 'photo_too_large', message: 'size' });
  await renderWithProviders(<PhotoForm />);

  await choosePhotos(1);

  expect(await screen.findByText(/under 10 MB/)).toBeOnTheScreen();
  expect(onStatusChange).toHaveBeenLastCalledWith('failed');
});

test('a file that cannot be decoded is not sent', async () => {
  jest.mocked(convertToJpeg).mockRejectedValueOnce(new Error('Cannot decode'));
  await renderWithProviders(<PhotoForm />);

  await choosePhotos(1);

  expect(await screen.findByText(/couldn’t read that photo/)).toBeOnTheScreen();
  expect(getRequests('/media')).toEqual([]);
});

test('removing a running upload aborts its request', async () => {
  mockApi.onPost(matchPath('/media')).reply(() => new Promise(() => undefined));
  await renderWithProviders(<PhotoForm />);
  await choosePhotos(1);
  await waitFor(() => expect(getRequests('/media')).toHaveLength(1));

  await pressButton('Remove photo 1');

  expect(getRequests('/media')[0]?.signal?.aborted).toBe(true);
});

test('Make cover moves a photo to the front', async () => {
  await renderWithProviders(<PhotoForm initialUrls={['a', 'b', 'c']} />);

  await pressButton('Move photo 3');
  await pressButton('Make cover');

  expect(onChange).toHaveBeenCalledWith(['c', 'a', 'b']);
});

test('a denied camera permission shows how to enable it', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.PermissionResponse);
  await renderWithProviders(<PhotoForm />);

  await pressButton('Add photos');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('adding is disabled offline', async () => {
  onlineManager.setOnline(false);

  await renderWithProviders(<PhotoForm />);

  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

test('an avatar is replaced by the uploaded photo', async () => {
  acceptUploads();
  await renderWithProviders(
    <AvatarField name="Nora" value="old" onChange={onChange} onStatusChange={onStatusChange} />,
  );

  await choosePhotos(1, 'Change photo');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('url1'));
});
