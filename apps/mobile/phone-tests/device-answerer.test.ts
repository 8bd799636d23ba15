import { Platform } from 'react-native';
import { createDeviceAnswerer } from '@/services/device-answerer';
import { OnDeviceModel, model } from './native/on-device-model';

const NOT_SUPPORTED = { available: false, reason: 'notSupported' };
const never = () => new Promise<string>(() => {});

function ask(answerer) {
  const controller = new AbortController();
  return { reply: answerer.answer('prompt', controller.signal), cancel: () => controller.abort() };
}

test('touches nothing when created, and needs consent on Android only', () => {
  expect(createDeviceAnswerer()).toMatchObject({
    needsConsent: Platform.OS === 'android',
    scripted: false,
  });
  expect(model.calls).toEqual([]);
});

test('is unavailable in a build without the module', async () => {
  delete globalThis.expo.modules.OnDeviceModel;
  const answerer = createDeviceAnswerer();
  globalThis.expo.modules.OnDeviceModel = OnDeviceModel;

  expect(answerer.needsConsent).toBe(false);
  expect(await answerer.isAvailable()).toEqual(NOT_SUPPORTED);
  await expect(ask(answerer).reply).rejects.toMatchObject({ code: 'failed' });
});

test('does not deny that the phone has a model when the system throws', async () => {
  model.status = () => Promise.reject(new Error('FEATURE_NOT_FOUND'));
  expect(await createDeviceAnswerer().isAvailable()).toEqual({
    available: false,
    reason: 'unreachable',
  });
});

test('keeps the text of an unknown error to itself', async () => {
  model.generate = () => Promise.reject(new Error('Could not handle: the mail'));
  await expect(ask(createDeviceAnswerer()).reply).rejects.toMatchObject({ message: 'failed' });
});

test('cancels the model without waiting for it', async () => {
  model.generate = never;
  const { reply, cancel } = ask(createDeviceAnswerer());
  cancel();
  await expect(reply).rejects.toMatchObject({ code: 'failed' });
  expect(model.calls).toEqual(['generate', 'cancel']);
});

test('lets no late cancellation stop a newer question', async () => {
  const answerer = createDeviceAnswerer();
  model.generate = never;
  const older = ask(answerer);
  model.generate = async () => 'newer';
  const newer = ask(answerer);
  older.cancel();

  await expect(older.reply).rejects.toMatchObject({ code: 'failed' });
  expect(await newer.reply).toBe('newer');
  expect(model.calls).not.toContain('cancel');
});

if (Platform.OS === 'android') {
  test('starts the download, and starts it again if it broke off', async () => {
    const answerer = createDeviceAnswerer();
    model.status = async () => 'downloadable';
    await answerer.prepare();
    expect(await answerer.isAvailable()).toEqual({ available: false, reason: 'downloading' });
    expect(model.calls).toEqual(['status', 'download', 'status', 'download']);
  });
}
