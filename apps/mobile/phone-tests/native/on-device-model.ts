import { Platform } from 'react-native';

const untouched = () => ({
  status: async () => 'available',
  generate: async (prompt: string) => `Unscripted reply to ${prompt.length} characters`,
  calls: [] as string[],
});

/** Tests replace `status` and `generate`. */
export const model = { ...untouched(), reset: () => void Object.assign(model, untouched()) };

function logged(name, body) {
  return async (...args) => {
    model.calls.push(name);
    return body?.(...args);
  };
}

export const OnDeviceModel = {
  status: logged('status', () => model.status()),
  warm: logged('warm'),
  generate: logged('generate', (prompt) => model.generate(prompt)),
  cancel: logged('cancel'),
  ...(Platform.OS === 'android' && { download: logged('download') }),
};
