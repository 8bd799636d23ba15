import bold from '../../assets/fonts/PretendardJP-Bold.otf';
import regular from '../../assets/fonts/PretendardJP-Medium.otf';
import { fontFamily } from './tokens';

const FACES = [
  new FontFace(fontFamily.regular, `url(${regular})`),
  new FontFace(fontFamily.bold, `url(${bold})`),
];

/** Never rejects: the browser's own font stands in for one that fails. */
export async function loadFonts(): Promise<void> {
  for (const face of FACES) document.fonts.add(face);
  await Promise.allSettled(FACES.map((face) => face.load()));
}
