import { memoize, once, sumBy } from 'es-toolkit';
import * as hb from 'harfbuzzjs';
import { isSameDrawing, outlineOf, type Bounds, type Outline, type Point, type Segment } from './outline';

/** In ems from the start of its text, on the baseline. */
export interface PlacedGlyph {
  id: number;
  x: number;
  y: number;
}

interface ShapedText {
  glyphs: PlacedGlyph[];
  advance: number;
}

const NOTDEF = 0;

/** In ems. A few fonts have no space, or one whose width has overflowed. */
const USUAL_SPACE = 0.28;
const WIDEST_SPACE = 4;

/** Characters that are rightly blank. The last is the empty Braille cell. */
const INVISIBLE = /[\p{Separator}\p{Default_Ignorable_Code_Point}\u2800]/u;

const buffer = new hb.Buffer();

/** A static font file, opened for shaping. Every length is in ems. */
export class Face {
  readonly isColor: boolean;
  readonly font: hb.Font;
  readonly unitsPerEm: number;
  private readonly notdefExtents: hb.GlyphExtents | undefined;
  private readonly inked = new Map<number, boolean>();

  constructor(bytes: Uint8Array) {
    const face = new hb.Face(new hb.Blob(bytes));
    this.font = new hb.Font(face);
    this.unitsPerEm = face.upem;
    this.isColor = face.hasColorLayers() || face.hasColorPaint();
    this.notdefExtents = this.font.glyphExtents(NOTDEF);
  }

  /** Above and below the baseline, both positive. */
  lineBox(): { ascent: number; descent: number } {
    const { ascender, descender } = this.font.hExtents();
    return { ascent: ascender / this.unitsPerEm, descent: Math.abs(descender) / this.unitsPerEm };
  }

  /** What the font says of itself, which is often wrong. */
  declaredHeights(): { xHeight: number; capHeight: number } {
    const ems = (tag: hb.MetricsTag): number =>
      this.font.getMetricPositionWithFallback(tag) / this.unitsPerEm;
    return { xHeight: ems(hb.MetricsTag.X_HEIGHT), capHeight: ems(hb.MetricsTag.CAP_HEIGHT) };
  }

  /** All that the face draws, in order. */
  readonly codePoints = once((): number[] =>
    [...this.font.face.collectUnicodes()].filter((codePoint) => this.draws(codePoint)),
  );

  /** Fonts also map letters to blanks and to copies of the missing-glyph box, and those do not count. */
  draws(codePoint: number): boolean {
    const id = this.font.nominalGlyph(codePoint);
    if (!id) return false;
    if (this.inked.get(id)) return true;
    const character = String.fromCodePoint(codePoint);
    if (INVISIBLE.test(character)) return true;
    // A Nastaliq letter is blank until shaping swaps it for its parts.
    const isInked =
      this.inked.get(id) ??
      (this.hasOwnInk(id) || this.shape(character).glyphs.some((glyph) => this.hasOwnInk(glyph.id)));
    this.inked.set(id, isInked);
    return isInked;
  }

  writes(text: string): boolean {
    return [...text].every(
      (character) => this.draws(character.codePointAt(0) ?? 0) || INVISIBLE.test(character),
    );
  }

  /** Shapes text of one script and direction. The glyphs come from left to right. */
  shape(text: string, options: { language?: string; rightToLeft?: boolean } = {}): ShapedText {
    buffer.reset();
    buffer.addText(text);
    buffer.setLanguage(options.language ?? 'und');
    if (options.rightToLeft !== undefined) {
      buffer.setDirection(options.rightToLeft ? hb.Direction.RTL : hb.Direction.LTR);
    }
    buffer.guessSegmentProperties();
    hb.shape(this.font, buffer);

    const infos = buffer.getGlyphInfos();
    let pen = 0;
    const glyphs = buffer.getGlyphPositions().flatMap(({ xAdvance, xOffset, yOffset }, index) => {
      const { codepoint: id = NOTDEF, cluster = 0 } = infos[index] ?? {};
      const x = (pen + xOffset) / this.unitsPerEm;
      const isBadSpace =
        (id === NOTDEF || xAdvance > WIDEST_SPACE * this.unitsPerEm) && INVISIBLE.test(text.charAt(cluster));
      pen += isBadSpace ? USUAL_SPACE * this.unitsPerEm : xAdvance;
      return isBadSpace ? [] : { id, x, y: yOffset / this.unitsPerEm };
    });
    return { glyphs, advance: pen / this.unitsPerEm };
  }

  /** The box that the font records for a glyph, which is far cheaper than its outline. Undefined for a blank. */
  readonly extents = memoize((id: number): Bounds | undefined => {
    const extents = this.font.glyphExtents(id);
    if (!extents?.width || !extents.height) return undefined;
    const [left, top] = [extents.xBearing / this.unitsPerEm, extents.yBearing / this.unitsPerEm];
    return {
      left,
      top,
      right: left + extents.width / this.unitsPerEm,
      bottom: top + extents.height / this.unitsPerEm,
    };
  });

  /** Undefined for a blank glyph. */
  readonly outline = memoize(
    (id: number): Outline | undefined => outlineOf(this.contours(id)) ?? this.paintedArea(id),
  );

  isMissingGlyphBox(id: number): boolean {
    return id === NOTDEF || (this.outline(id) !== undefined && !this.hasOwnInk(id));
  }

  private hasOwnInk(id: number): boolean {
    const { width, height } = this.font.glyphExtents(id) ?? {};
    if (!width || !height) return false;
    if (width !== this.notdefExtents?.width || height !== this.notdefExtents.height) return true;
    // A box has a hole. A solid block is what a redacting font means to draw.
    const contours = this.contours(id);
    return contours.length < 2 || !isSameDrawing(contours, this.contours(NOTDEF));
  }

  private contours(id: number): Segment[][] {
    const contours: Segment[][] = [];
    for (const { type, values } of this.font.glyphToJson(id)) {
      const points: Point[] = [];
      for (let index = 0; index < values.length; index += 2) {
        points.push([(values[index] ?? 0) / this.unitsPerEm, (values[index + 1] ?? 0) / this.unitsPerEm]);
      }
      if (type === 'M') contours.push([points]);
      else if (type !== 'Z') contours.at(-1)?.push(points);
    }
    // Old fonts keep anchors as contours of one point.
    return contours.filter((contour) => sumBy(contour, (segment) => segment.length) > 3);
  }

  /** A colour glyph need not have an outline of its own. */
  private paintedArea(id: number): Outline | undefined {
    const bounds = this.isColor ? this.extents(id) : undefined;
    return bounds && { contours: [], edges: [], bounds };
  }
}
