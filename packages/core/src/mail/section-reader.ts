import type { MailContent, TextLock } from '../model';
import { readInvitation, type InvitedMail, type InvitedText } from './calendar/read-invitation';
import { parseDateHeader } from './date-header';
import { readFileName } from './file-name';
import { HEADER_SECTION, readHeader } from './header';
import { preferredParts, type MailLayout, type TextBlock } from './layout';
import { MAX_MESSAGE_BYTES } from './limits';
import { charsetOf, isForwarded, type MimePart, type SectionRequest } from './mime-part';
import { readPartText } from './part-text';
import { partHeaderSection, textSection, type DescribedOutline } from './plan';
import { chooseReceivedAt, type Receipt } from './received-at';
import { cutToLimit } from './stored-text';
import { isStub } from './stub-text';

const NOTHING = new Uint8Array();

/** Reads one message from its sections. A part that cannot be decoded never stops an import. */
export class SectionReader {
  private readonly fetched = new Map<string, { bytes: Uint8Array; maxBytes: number }>();
  private readonly texts = new Map<MimePart, string>();
  /** Parts of which some or all of the text is missing. */
  private readonly lacking = new Set<MimePart>();

  constructor(
    private readonly outline: DescribedOutline,
    private readonly layout: MailLayout,
  ) {}

  /** `sections` are the answers to `requests`, in order. */
  take(requests: SectionRequest[], sections: Uint8Array[]): void {
    requests.forEach(({ section, maxBytes }, index) => {
      this.fetched.set(section, { bytes: sections[index] ?? NOTHING, maxBytes });
    });
  }

  /** The whole text of the preferred parts, where it is known already. */
  takeText(text: string, isCut: boolean): void {
    preferredParts(this.layout.blocks).forEach((part, index) => {
      this.texts.set(part, index === 0 ? text : '');
      if (isCut) this.lacking.add(part);
    });
  }

  /** The HTML alternatives that are needed, as their plain text says nothing. */
  findFallbacks(): MimePart[] {
    const fallbacks: MimePart[] = [];
    for (const block of this.layout.blocks) {
      if (givesWay(block, this.readText(block.preferred))) fallbacks.push(...block.fallback);
    }
    return fallbacks;
  }

  /** `fallbacks` is what `findFallbacks` gave. */
  async readContent(fallbacks: MimePart[], arrival: Receipt): Promise<MailContent> {
    const { outline, layout } = this;
    const header = readHeader(this.fetched.get(HEADER_SECTION)?.bytes ?? NOTHING, this.charset);
    const sent = parseDateHeader(header.date);
    const receivedAt = chooseReceivedAt(outline.internalDate, sent?.moment, arrival);

    const texts: string[] = [];
    for (const { preferred, fallback } of layout.blocks) {
      const needsHtml = fallback.some((part) => fallbacks.includes(part));
      const text = (needsHtml && this.readText(fallback)) || this.readText(preferred);
      if (text) texts.push(text);
    }
    const invited = { subject: header.subject, receivedAt, bodyText: texts.join('\n\n') };
    const calendar = layout.calendars[0];
    const whole = (calendar && (await this.withInvitation(calendar, invited))) ?? {
      bodyText: invited.bodyText,
      invitation: null,
    };
    const bodyText = cutToLimit(whole.bodyText);
    const textCut = bodyText.length < whole.bodyText.length || this.lacking.size > 0;
    // Without a JIT, spreading the header costs a tenth of a plain message.
    return {
      messageIdHeader: header.messageIdHeader,
      from: header.from,
      to: header.to,
      cc: header.cc,
      inReplyTo: header.inReplyTo,
      references: header.references,
      bulkHeaders: header.bulkHeaders,
      subject: header.subject,
      receivedAt,
      sentOffset: sent?.offset ?? null,
      bodyText,
      truncated: textCut || outline.size > MAX_MESSAGE_BYTES,
      textCut,
      locked: findLock(bodyText, layout.unread),
      invitation: whole.invitation,
      attachmentNames: layout.files.length > 0 ? await this.readFileNames() : [],
    };
  }

  /** That of the first text, which is the only label that raw bytes in a header have. */
  private get charset(): string | undefined {
    const part = this.layout.blocks[0]?.preferred[0];
    return part && charsetOf(part);
  }

  private async withInvitation(part: MimePart, mail: InvitedMail): Promise<InvitedText | null> {
    try {
      return await readInvitation(this.decode(part), mail);
    } catch {
      this.lacking.add(part);
      return null;
    }
  }

  private readText(parts: MimePart[]): string {
    let joined = '';
    for (const part of parts) {
      const text = this.texts.get(part) ?? this.decode(part);
      this.texts.set(part, text);
      if (text) joined += joined ? `\n\n${text}` : text;
    }
    return joined;
  }

  private decode(part: MimePart): string {
    const { bytes, maxBytes } = this.fetched.get(textSection(part)) ?? {
      bytes: NOTHING,
      maxBytes: 0,
    };
    // Some servers only estimate sizes, so a part that is shorter than asked for is whole.
    const filledRequest = bytes.length >= maxBytes && maxBytes < part.size;
    const isCut =
      (filledRequest && (maxBytes === 0 || !isForwarded(part))) || part === this.outline.cutPart;
    if (isCut) this.lacking.add(part);
    if (bytes.length === 0) return '';
    try {
      return readPartText(part, bytes, isCut);
    } catch {
      this.lacking.add(part);
      return '';
    }
  }

  private async readFileNames(): Promise<string[]> {
    const names: string[] = [];
    for (const file of this.layout.files) {
      const partHeader = this.fetched.get(partHeaderSection(file))?.bytes;
      names.push(await readFileName(file, partHeader, this.charset).catch(() => ''));
    }
    return names.filter(Boolean);
  }
}

export function givesWay({ fallback }: TextBlock, preferredText: string): boolean {
  return fallback.length > 0 && isStub(preferredText);
}

/** What holds the text of a mail, given its text and its other parts. A signature locks nothing. */
function findLock(bodyText: string, unread: MimePart[]): TextLock | null {
  if (bodyText.startsWith('-----BEGIN PGP MESSAGE-----')) return 'encrypted';
  for (const { type, parameters, dispositionParameters } of unread) {
    const name = (dispositionParameters.filename ?? parameters.name ?? '').toLowerCase();
    // Beside these, any text only says that the mail is protected.
    if (type === 'application/pgp-encrypted' || name.endsWith('.rpmsg')) return 'encrypted';
    if (bodyText) continue;
    if (type.endsWith('ms-tnef') || name === 'winmail.dat') return 'winmail';
    if (name === 'smime.p7m' || (type.endsWith('pkcs7-mime') && !name)) return 'smime';
  }
  return null;
}
