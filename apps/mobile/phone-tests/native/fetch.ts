// Follows NativeRequest and NativeResponse of expo/fetch.
import { once } from 'node:events';
import http from 'node:http';

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return this.received.statusCode;
  }

  get statusText() {
    return this.received.statusMessage;
  }

  get _rawHeaders() {
    return Object.entries(this.received.headers);
  }

  async startStreaming() {
    this.received
      .on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
      .on('end', () => this.emit('didComplete'))
      .on('error', (error) => this.emit('didFailWithError', error.message));
    return null;
  }

  cancelStreaming() {}
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, init, body) {
    const { method, headers, redirect } = init;
    this.request = http.request(url, { method, headers: Object.fromEntries(headers) }).end(body);
    const [received] = await once(this.request, 'response');
    if (received.statusCode === 307 && redirect !== 'manual') {
      if (redirect === 'error') throw new Error('Redirect is not allowed');
      return this.start(String(new URL(received.headers.location, url)), init, body);
    }
    this.response.received = received;
  }

  cancel() {
    this.request?.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
