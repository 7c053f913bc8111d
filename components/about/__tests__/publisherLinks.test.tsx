import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';

const LINKS = {
  privacyPolicyUrl: 'https://daybound.test/privacy',
  accountDeletionUrl: 'https://daybound.test/delete',
  supportEmail: 'help@daybound.test',
};

function openPrivacy(publisherLinks) {
  return renderApp({ initialUrl: '/privacy', services: { publisherLinks } });
}

it.each([
  ['Privacy policy', LINKS.privacyPolicyUrl],
  ['How to delete your account', LINKS.accountDeletionUrl],
  ['Email support', 'mailto:help@daybound.test'],
])('"%s" opens %s', async (title, expectedUrl) => {
  await openPrivacy(LINKS);

  await pressButton(title);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows the address if no app opens it', async () => {
  await openPrivacy(LINKS);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for mailto'));

  await pressButton('Email support');

  expect(screen.getByText(/The address is help@daybound\.test$/)).toBeOnTheScreen();
});

it('omits a link whose setting is empty', async () => {
  await openPrivacy({ ...LINKS, supportEmail: '' });

  expect(screen.queryByText('Email support')).toBeNull();
});

it('omits the group in a build with no links', async () => {
  await openPrivacy({});

  expect(screen.queryByText('Find out more')).toBeNull();
});
