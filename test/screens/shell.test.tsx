import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

describe('an unknown route', () => {
  it('leads back to Camera', async () => {
    const { user } = await renderApp({ path: '/unknown' });

    await user.press(screen.getByRole('button', { name: 'Open Camera' }));

    expect(screen).toHavePathname('/');
  });
});
