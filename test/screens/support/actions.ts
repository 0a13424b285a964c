import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function listSentInputs(client, route) {
  return client.call.mock.calls.filter(([{ id }]) => id === route.id).map(([, input]) => input);
}

/** Resolves with the inputs sent to `route`, once there are `expectedCount` of them. */
export async function waitForSentInputs(client, route, expectedCount = 1) {
  await waitFor(() => expect(listSentInputs(client, route)).toHaveLength(expectedCount));
  return listSentInputs(client, route);
}
