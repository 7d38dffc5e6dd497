import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { Root } from '@navigation/Root';
import { closeWorkspace, syncNow } from '@store/workspace';
import { setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp, type } from '../../../../test/support/renderApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// A portrait picture from a camera. What it saves holds its size as text, in place of pixels.
jest.mock('expo-image-manipulator', () => {
  const release = () => {};
  const contextOf = (size) => ({
    release,
    resize: contextOf,
    renderAsync: async () => ({
      ...size,
      release,
      saveAsync: async () => ({ uri: `data:,${btoa(`${size.width}x${size.height}`)}` }),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => contextOf({ width: 3000, height: 4000 }) },
  };
});

jest.mock('expo-location', () => {
  const denied = async () => ({ granted: false, status: 'denied' });
  return {
    PermissionStatus: { DENIED: 'denied' },
    getForegroundPermissionsAsync: denied,
    requestForegroundPermissionsAsync: denied,
  };
});

async function openForm(name) {
  const { fake, team } = await fakeCompanies();
  const { blockId } = await setUpJob(team, 'in_progress');
  return { fake, team, device: await renderApp(fake, team.field, name, { blockId }) };
}

async function uploadedTo(member) {
  await act(syncNow);
  await waitFor(async () =>
    expect((await member.records()).all('photo')[0].remoteKey).toBeDefined(),
  );
  return member.records();
}

it('with camera and location refused, a plot takes typed coordinates and a gallery photo', async () => {
  const { team } = await openForm('Plot');
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Photo');
  expect(screen.getByText(/cannot use the camera. Pick from the gallery/)).toBeVisible();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  const exif = {
    DateTimeOriginal: '2026:12:30 14:05:00',
    GPSLatitude: 38.5,
    GPSLatitudeRef: 'S',
    GPSLongitude: 176.25,
  };
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.jpg', exif }],
  });
  await press('Gallery');
  await type('Latitude', '62.2406');
  await type('Longitude', '25.7415');
  await type('Mean height', '14');
  await press('Stems: one more');
  await type('Damaged', '2');
  await press('Save plot');
  expect(screen.getByText('Damaged stems cannot exceed the stem count')).toBeVisible();
  await press('Stems: one more');
  expect(screen.queryByText('Damaged stems cannot exceed the stem count')).toBeNull();
  await press('Save plot');

  const records = await uploadedTo(team.inspector);
  expect(records.all('qualityPlot')).toMatchObject([{ stemsPerHa: 200, lat: 62.2406 }]);
  expect(records.all('photo')).toMatchObject([
    { lat: -38.5, lng: 176.25, takenAt: new Date(2026, 11, 30, 14, 5).toISOString() },
  ]);
});

it('fault 9: killed while the camera is open, the app returns to the form, with the picture', async () => {
  const { fake, team, device } = await openForm('WorkLog');
  await screen.findByLabelText('Hours');
  await type('Hours', '7,5');
  await type('Quantity', '96');
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await press('Photo');

  screen.unmount();
  closeWorkspace();
  picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/2.jpg' }] });
  render(<Root services={{ ...device, api: fake.api }} identity={() => null} />);
  await screen.findByRole('button', { name: 'Photo 1 of 1' }, { timeout: 20_000 });
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('7,5');
  await press('Save log');

  const [log] = (await uploadedTo(team.admin)).all('workLog');
  expect(log).toMatchObject({ hours: 7.5, quantity: 96 });
  const file = await team.admin.api.downloadPhoto(log.photoIds[0], 'full');
  expect(Buffer.from(file).toString()).toBe('1500x2000');
});
