import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/app';
import { createQueryClient } from '@/app/query-client';
import { useConfirmation } from '@/hooks/use-confirmation';

export { createTestServices } from './services';

/** Renders the whole app with `services`, then opens the route `routeName` if one is given. */
export async function renderApp(services, routeName?, routeParams?) {
  const navigationRef = createNavigationContainerRef();
  const queryClient = createQueryClient();
  // A finite gcTime leaves timers that keep Jest's process alive.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  render(<App services={services} queryClient={queryClient} navigationRef={navigationRef} />);
  await screen.findByRole('tab', { name: 'Projects' }, { timeout: 30_000 });
  if (routeName) await act(async () => navigationRef.navigate(routeName, routeParams));
  return { navigationRef, queryClient };
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Types into the text field `label`. A sheet whose title is the same has that label too. */
export async function typeText(label, text) {
  const field = (await screen.findAllByLabelText(label)).find((element) => element.type === 'TextInput');
  fireEvent.changeText(field, text);
}

/** Presses the button `name` in the confirm dialog, which renders after every other control. */
export async function confirmDialog(name) {
  await waitFor(() => expect(useConfirmation.getState().pending).not.toBeNull());
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
