// For component tests: the whole app, as on a phone, over the fake API and storage in memory.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@components/shared/Button';
import { Root } from '@navigation/Root';
import { go } from '@services/navigator';
import { closeWorkspace, syncNow } from '@store/workspace';
import { createFakeApi, fakeIdToken } from '../fake/fakeApi';
import { setUpCompanies } from './builders';
import { memoryDevice } from './memoryDevice';

afterEach(() => act(closeWorkspace));

export async function fakeCompanies() {
  const fake = createFakeApi();
  return { fake, team: await setUpCompanies(fake.signIn) };
}

/** Signs `person` in and, given a screen's name, opens it. */
export async function renderApp(fake, person, screenName?, params?) {
  const device = memoryDevice();
  const Identity = ({ signInWith }) => (
    <Button
      label="Enter"
      onPress={() =>
        signInWith(async () => fakeIdToken({ subject: person.subject, name: person.name }))
      }
    />
  );
  render(<Root services={{ ...device, api: fake.api }} identity={Identity} />);
  await press('Enter');
  await act(syncNow);
  if (screenName) {
    await screen.findByRole('tab', { name: /More/ });
    await act(async () => go.to(screenName, params));
  }
  return device;
}

/** Presses a control and lets what follows from it finish. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
