import { Directory, File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { uploadPhoto } from '../src/api/photos';
import { dropPhotos, keepPhoto } from '../src/services/keptPhotos';
import { storedPhotoUri } from '../src/services/photoStorage';
import { pickPhotos } from '../src/services/pickPhotos';
import { unreleasedObjects } from './support/fakeImagePicker';

jest.mock('../src/navigation/navigationRef', () => ({
  navigationRef: { getCurrentRoute: () => ({ name: 'Inspection' }) },
}));

async function pickPhoto() {
  const [photo] = await pickPhotos({ source: 'library' });
  return photo;
}

describe('picking', () => {
  test('converts a HEIC to a JPEG of at most 2,000 pixels', async () => {
    expect(await pickPhoto()).toEqual({
      uri: expect.stringMatching(/\.jpeg$/),
      width: 2000,
      height: 1500,
      source: 'library',
    });
  });

  test('releases every native bitmap', async () => {
    await pickPhoto();
    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('the photo store', () => {
  test('keeps a photo after the cache is cleared', async () => {
    const picked = await pickPhoto();
    const { key } = await keepPhoto(picked);
    new File(picked.uri).delete();

    expect(await new File(await storedPhotoUri(key)).text()).toBe('jpeg');
  });

  test('finds a photo after an iOS update has moved the document directory', async () => {
    const { key } = await keepPhoto(await pickPhoto());
    const newDocuments = new Directory('file:///new-container/Documents');
    newDocuments.create({ intermediates: true });
    await new Directory(Paths.document, 'unsent-photos').move(newDocuments);
    const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocuments);

    expect(await storedPhotoUri(key)).toBe(
      `file:///new-container/Documents/unsent-photos/${key}.jpg`,
    );
    documentGetter.mockRestore();
  });

  test('has no URI for a dropped photo', async () => {
    const photo = await keepPhoto(await pickPhoto());
    await dropPhotos([photo]);

    expect(await storedPhotoUri(photo.key)).toBeNull();
  });
});

test('an upload passes the file to native networking by its URI', async () => {
  globalThis.FormData = NativeFormData;
  const client = { post: jest.fn() };
  await uploadPhoto('file:///front.jpg', 'inspection', undefined, client);

  const [, form] = client.post.mock.lastCall;
  expect(form.getParts()).toMatchObject([
    { fieldName: 'purpose', string: 'inspection' },
    {
      uri: 'file:///front.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
