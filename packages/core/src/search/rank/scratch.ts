const buffers = new Map<string, ArrayBuffer>();

/**
 * An array of zeros that is good until its name is asked for again, so never across an `await`.
 * New ones, megabytes for each keystroke, would keep the garbage collector running.
 */
export function scratch<Column extends { fill(value: number): unknown }>(
  name: string,
  Type: { BYTES_PER_ELEMENT: number; new (buffer: ArrayBuffer, start: 0, length: number): Column },
  length: number,
): Column {
  const bytes = length * Type.BYTES_PER_ELEMENT;
  let buffer = buffers.get(name);
  // With room to spare, since an import makes each search's a little longer.
  if (!buffer || buffer.byteLength < bytes)
    buffers.set(name, (buffer = new ArrayBuffer(bytes + (bytes >> 3))));
  const column = new Type(buffer, 0, length);
  column.fill(0);
  return column;
}
