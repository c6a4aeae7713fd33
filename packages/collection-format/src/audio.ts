import * as z from 'zod/mini';

export const AUDIO_MIME_TYPE = 'audio/m4a';

/** The types that systems and libraries report for an .m4a file, with optional parameters. */
const M4A_MIME_TYPE = /^audio\/(m4a|x-m4a|mp4|mp4a-latm)\s*(;|$)/i;
const DATA_URL_PREFIX = /^data:[^,]*;base64,/;

export interface FileAudio {
  mime: typeof AUDIO_MIME_TYPE;
  base64: string;
}

/**
 * Returns `text` as padded standard base64 on one line, or '' if it is not base64. atob accepts
 * whitespace and missing padding, which the phones' native decoders may not.
 */
function normalizeBase64(text: string): string {
  const standardText = text.replace(DATA_URL_PREFIX, '').replaceAll('-', '+').replaceAll('_', '/');
  try {
    return btoa(atob(standardText));
  } catch {
    return '';
  }
}

export const audioSchema: z.ZodMiniType<FileAudio> = z.pipe(
  z.object({
    mime: z.string().check(z.regex(M4A_MIME_TYPE)),
    base64: z.string().check(z.overwrite(normalizeBase64), z.minLength(1)),
  }),
  z.transform(({ base64 }): FileAudio => ({ mime: AUDIO_MIME_TYPE, base64 })),
);
