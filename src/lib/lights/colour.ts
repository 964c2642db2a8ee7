import { colord } from 'colord';
import * as v from 'valibot';
import { integerSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { toAsciiDigits } from '../text/parseNumber';
import { BYTE_RANGE } from '../wire/bindings';
import type { Tint } from './wheel';

// A colour is kept as `#RRGGBB` in capitals, so that equal colours are equal strings.

export const PURE_COLOURS = { red: '#FF0000', green: '#00FF00', blue: '#0000FF', white: '#FFFFFF' } as const;

const channelSchema = integerSchema(BYTE_RANGE);
export const channelsSchema = v.object({ r: channelSchema, g: channelSchema, b: channelSchema });
type Channels = v.InferOutput<typeof channelsSchema>;

export function toHex(colour: Parameters<typeof colord>[0]): string {
  return colord(colour).toHex().toUpperCase();
}

/** A hex colour as a web page or a sketch writes it: `#f80`, `FF8800` or `0xFF8800`. */
export const hexSchema = v.pipe(
  v.string(),
  v.transform((typed) => toAsciiDigits(typed).replace(/\s/g, '')),
  // In a sketch 0xF80 is 0x000F80, so only the web's form may be short.
  v.regex(/^(#?[\da-f]{3}|(#|0x)?[\da-f]{6})$/i, packMessage('lights.entry.notHex')),
  v.transform((hex) => toHex(hex.replace(/^(#|0x)?/i, '#'))),
);

export function channelsOf(colour: string): Channels {
  const { r, g, b } = colord(colour).toRgb();
  return { r, g, b };
}

/** The brightest colour of a tint. Dimming is the job of brightness. */
export function colourOf({ hue, saturation }: Tint): string {
  return toHex({ h: hue, s: saturation, v: 100 });
}

export function tintOf(colour: string): Tint {
  const { h, s } = colord(colour).toHsv();
  return { hue: h % 360, saturation: s };
}

export function isLight(colour: string): boolean {
  return colord(colour).isLight();
}
