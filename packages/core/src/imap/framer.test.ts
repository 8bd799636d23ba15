import { describe, expect, it } from 'vitest';
import { createFramer } from './framer';
import { IMAP_LIMITS } from './limits';

function frames(...chunks) {
  const found = [];
  const framer = createFramer(({ text, literals }) =>
    found.push([text, ...literals.map((bytes) => Buffer.from(bytes).toString('latin1'))]),
  );
  for (const chunk of chunks) framer.push(new Uint8Array(Buffer.from(chunk, 'latin1')));
  return found;
}

describe('framing', () => {
  it('gives the same responses wherever the stream is split', () => {
    const stream = '* 1 FETCH (A {10}\r\n)\r\n{3}\r\n\xff\0 B {0}\r\n UID 7)\r\nA1 OK Done\r\n';
    for (let at = 0; at <= stream.length; at++) {
      expect(frames(stream.slice(0, at), stream.slice(at))).toEqual([
        ['* 1 FETCH (A \n0  B \n1  UID 7)', ')\r\n{3}\r\n\xff\0', ''],
        ['A1 OK Done'],
      ]);
    }
  });

  it('accepts a bare line feed as a line end', () => {
    expect(frames('* OK one\n* OK two\n')).toEqual([['* OK one'], ['* OK two']]);
  });

  it.each(['A1 NO Bad password {5}', '* OK [ALERT] {5}', '+ go {5}', '* 1 X {five}', '* 1 X 5}'])(
    'sees no literal in %j',
    (line) => expect(frames(`${line}\r\n`)).toEqual([[line]]),
  );
});

describe('size limits', () => {
  const { literalBytes, literalsPerResponse, responseBytes } = IMAP_LIMITS;

  it('takes a literal at the limit, and refuses a larger one as soon as it is announced', () => {
    const [[, literal]] = frames(`* X {${literalBytes}}\r\n`, 'a'.repeat(literalBytes), '\r\n');
    expect(literal).toHaveLength(literalBytes);
    expect(() => frames(`* X {${literalBytes + 1}}\r\n`)).toThrow('badResponse');
    expect(() => frames(`* X {${'9'.repeat(400)}}\r\n`)).toThrow('badResponse');
  });

  it('takes a line at the limit, and refuses one byte more without waiting for its end', () => {
    const line = 'a'.repeat(responseBytes - 2);
    expect(frames(line, '\r\n', line, '\r\n')).toHaveLength(2);
    expect(() => frames(line, 'aaa')).toThrow('badResponse');
  });

  it('counts literals towards their response', () => {
    const literal = ` {${literalBytes}}\r\n${'a'.repeat(literalBytes)}`;
    expect(() => frames('* X', literal.repeat(responseBytes / literalBytes))).toThrow(
      'badResponse',
    );
  });

  it('limits how many literals a response has', () => {
    const literals = ' {0}\r\n'.repeat(literalsPerResponse);
    expect(frames('* X', literals, '\r\n')).toHaveLength(1);
    expect(() => frames('* X', literals, ' {0}\r\n')).toThrow('badResponse');
  });
});
