import { act, fireEvent, renderHook, screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { changes } from '@standmark/domain';
import { settings } from '@config/settings';
import { usePosition } from '@hooks/usePosition';
import { recentFix } from '@services/location';
import { navigationRef } from '@services/navigator';
import { aLog, setUpJob, square } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp } from '../../../../test/support/renderApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchers = new Set();

function permission(status) {
  const answer = { status, granted: status === 'granted' };
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.requestForegroundPermissionsAsync.mockClear().mockResolvedValue(answer);
}

const sendFix = (ageMs = 0) =>
  act(async () => {
    const coords = { latitude: 62.2404, longitude: 25.744, accuracy: 8 };
    watchers.forEach((watcher) => watcher({ coords, timestamp: Date.now() - ageMs }));
  });

beforeEach(() => {
  settings.googleMapsKeys = {};
  permission('granted');
  Location.watchPositionAsync.mockImplementation(async (_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
});

async function measureMap() {
  const layout = { width: 358, height: 400 };
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });
}

const fireAt = (element, name, { lat, lng }) =>
  act(async () =>
    fireEvent(element, name, { nativeEvent: { coordinate: { latitude: lat, longitude: lng } } }),
  );

it('draws a boundary on Google’s map', async () => {
  settings.googleMapsKeys = { ios: 'key', android: 'key' };
  const { fake, team } = await fakeCompanies();
  const { orderId } = await setUpJob(team, 'draft');
  await renderApp(fake, team.inspector, 'DraftBlock', { orderId });
  await measureMap();
  const google = screen.getByTestId('google-map');
  fireEvent(google, 'mapLoaded');
  for (const corner of square()) await fireAt(google, 'press', corner);
  expect(screen.getByText('4 points · 2.26 ha')).toBeOnTheScreen();

  await fireAt(screen.getByLabelText('Point 1'), 'dragEnd', { lat: 62.24, lng: 25.737 });
  expect(screen.getByText('4 points · 3.39 ha')).toBeOnTheScreen();
  await press('Delete point');
  expect(screen.getByText('3 points · 1.13 ha')).toBeOnTheScreen();
});

describe('the Map tab', () => {
  async function openMap() {
    const { fake, team } = await fakeCompanies();
    const { blockIds } = await setUpJob(team, 'in_progress', { blocks: [{}, {}] });
    await team.field.save(changes.startBlock(blockIds[1]), aLog({ blockId: blockIds[1] }));
    await renderApp(fake, team.field);
    await measureMap();
    return blockIds;
  }

  it('is plain without a key, leads with the block last logged, and rests the GPS when hidden', async () => {
    const [, blockId] = await openMap();
    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(within(screen.getByTestId('plain-map')).getByText('Ridge 1')).toBeOnTheScreen();
    await sendFix();
    expect(screen.getByLabelText('You are here')).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Log work' })[0]));
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'WorkLog', params: { blockId } });
    expect(watchers.size).toBe(0);
  });

  it('shows Google once its tiles have come, and opens the block that is tapped', async () => {
    settings.googleMapsKeys = { ios: 'key', android: 'key' };
    const [blockId] = await openMap();
    const google = screen.getByTestId('google-map');
    fireEvent(google, 'mapReady');
    expect(screen.getByTestId('plain-map')).toBeOnTheScreen();

    fireEvent(google, 'mapLoaded');
    expect(screen.queryByTestId('plain-map')).toBeNull();
    expect(screen.getByTestId(`shape-${blockId}`).props.coordinates).toContainEqual({
      latitude: 62.24,
      longitude: 25.74,
    });
    await press('Satellite view');
    expect(google).toHaveProp('mapType', 'hybrid');

    await fireAt(google, 'press', { lat: 62.2402, lng: 25.7415 });
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Block', params: { blockId } });
  });
});

describe('the position', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

  it('stops waiting within 15 s for a call that never returns', async () => {
    Location.watchPositionAsync.mockReturnValue(new Promise(() => {}));
    const { result } = renderHook(usePosition);
    await wait(1);
    expect(result.current.status).toBe('searching');
    await wait(14);
    expect(result.current.status).toBe('unavailable');
  });

  it('uses no fix that arrives old or has grown old', async () => {
    const { result } = renderHook(usePosition);
    await wait(1);
    await sendFix(5 * 60_000);
    expect(result.current.fix).toBeUndefined();
    await wait(20);
    await sendFix();
    expect(result.current.fix).toEqual({ lat: 62.2404, lng: 25.744, accuracyM: 8 });
    expect(await recentFix()).toEqual(result.current.fix);

    await wait(90);
    expect(result.current).toEqual({ status: 'unavailable', retry: expect.any(Function) });
    const later = recentFix();
    await wait(3);
    expect(await later).toBeUndefined();
  });

  it('gives a second watcher the fix at once, from the same receiver', async () => {
    renderHook(usePosition);
    await wait(1);
    await sendFix();
    expect(renderHook(usePosition).result.current.status).toBe('found');
    await wait(1);
    expect(watchers.size).toBe(1);
  });

  it('reports a refusal, and asks again only on retry', async () => {
    permission('denied');
    const { result } = renderHook(usePosition);
    await wait(60);
    expect(result.current.status).toBe('denied');
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);

    permission('granted');
    await act(async () => result.current.retry());
    await sendFix();
    expect(result.current.status).toBe('found');
  });
});
