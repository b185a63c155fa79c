import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { session$ } from '@/state/session';
import { renderScreen } from '@dev/testing/render-screen';

import { SignInScreen } from '../sign-in-screen';

let session;

beforeEach(() => {
  session = { requestCode: jest.fn(async () => {}), verifyCode: jest.fn(async () => {}) };
  session$.set({ status: 'signedOut', expiredEmail: null });
});

async function submitEmail(email = 'robin@example.com') {
  await renderScreen(SignInScreen, { services: { session } });
  await userEvent.paste(await screen.findByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function pasteCode(text = '407193') {
  await userEvent.paste(await screen.findByLabelText('Six-digit code'), text);
}

test('the address is trimmed and lowercased', async () => {
  await submitEmail(' Robin@Example.com ');

  expect(session.requestCode).toHaveBeenCalledWith('robin@example.com');
});

test('an invalid address gets a message and no request', async () => {
  await submitEmail('robin');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(session.requestCode).not.toHaveBeenCalled();
});

test('the sixth typed digit submits the code once', async () => {
  await submitEmail();
  await userEvent.type(await screen.findByLabelText('Six-digit code'), '4071935');

  expect(session.verifyCode.mock.calls).toEqual([['robin@example.com', '407193']]);
});

test('a pasted code may have other text around it', async () => {
  await submitEmail();
  await pasteCode('Code: 407 193.');

  expect(session.verifyCode).toHaveBeenCalledWith('robin@example.com', '407193');
});

test.each([
  ['wrong_code', /isn’t right/],
  ['expired_code', /has expired/],
  ['too_many_tries', /Too many tries/],
])('%s is explained and empties the field', async (code, expectedMessage) => {
  session.verifyCode.mockRejectedValue(new ApiError(code));
  await submitEmail();
  await pasteCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('an unreachable server keeps the code for a retry', async () => {
  session.verifyCode.mockRejectedValueOnce(new ApiError('unreachable'));
  await submitEmail();
  await pasteCode();
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(session.verifyCode).toHaveBeenNthCalledWith(2, 'robin@example.com', '407193');
});

test('going back keeps the address', async () => {
  await submitEmail();
  await userEvent.press(await screen.findByRole('button', { name: 'Use another address' }));

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('robin@example.com');
});

test('an ended session is explained, with its address filled in', async () => {
  session$.set({ status: 'signedOut', expiredEmail: 'robin@example.com' });
  await renderScreen(SignInScreen, { services: { session } });

  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('robin@example.com');
});
