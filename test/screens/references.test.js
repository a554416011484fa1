import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createPalettes, createPhotoRecord } from '../../dev/fixtures/generatedLibrary';
import { launchApp, pressControls } from '../support/appDriver';
import { buildPalette } from '../support/factories';
import { createTestDevice } from '../support/testDevice';

const PHOTO_LABEL = /^Reference photo, /;

const buildPhoto = (palette = buildPalette()) =>
  createPhotoRecord(palette, { width: 4, height: 3 });

async function launchReferences(photos, palettes = []) {
  const device = await launchApp(createTestDevice({ photos, palettes }));
  await pressControls(`See all ${photos.length}`);
  return device;
}

test('photos are grouped by date, newest first', async () => {
  const oldPhoto = { ...buildPhoto(), createdAt: '2020-03-14T12:00:00.000Z' };
  await launchReferences([oldPhoto, buildPhoto(buildPalette({ ageHours: 0 }))]);

  expect(screen.getAllByRole('heading').map((node) => node.props.children)).toEqual([
    'References',
    'Today',
    'March 2020'
  ]);
});

test('1,000 photos mount only about a screen of cards', async () => {
  await launchReferences(createPalettes(1000).map((palette) => buildPhoto(palette)));

  expect(screen.getAllByLabelText(PHOTO_LABEL).length).toBeLessThan(20);
});

test('a selected photo is deleted after confirmation', async () => {
  const olderPhoto = buildPhoto(buildPalette({ ageHours: 5 }));
  const { readRecords } = await launchReferences([buildPhoto(), olderPhoto]);
  await pressControls('Select', PHOTO_LABEL, 'Delete 1 photo');
  expect(readRecords('photos')).toHaveLength(2);

  await pressControls('Delete');
  expect(readRecords('photos')).toEqual([olderPhoto]);
});

test('the confirmation says that a linked palette is kept', async () => {
  const photo = buildPhoto();
  await launchReferences([photo], [buildPalette({ referencePhotoId: photo.id })]);
  await pressControls('Select', PHOTO_LABEL, 'Delete 1 photo');

  expect(screen.getByText(/The linked palette keeps its colours/)).toBeOnTheScreen();
});

test('deleting the last photo shows the empty state', async () => {
  await launchReferences([buildPhoto()]);
  await pressControls('Select', PHOTO_LABEL, 'Delete 1 photo', 'Delete');

  expect(screen.getByText('No references yet')).toBeOnTheScreen();
});

test('a missing file shows a placeholder', async () => {
  await launchReferences([buildPhoto()]);
  await act(async () =>
    screen.UNSAFE_getAllByType(Image).at(-1).props.onError({ error: 'ENOENT' })
  );

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

test('opening a photo whose file is missing gives a toast and returns', async () => {
  await launchReferences([buildPhoto()]);
  await pressControls(PHOTO_LABEL);

  expect(screen.getByText("Couldn't open this image")).toBeOnTheScreen();
  expect(screen.getByLabelText('Select')).toBeOnTheScreen();
});
