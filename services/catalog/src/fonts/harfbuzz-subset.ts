import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { AxisPosition } from './font-info';
import { readTables, type Tables } from './sfnt';

/** The part of HarfBuzz's C interface that is used. harfbuzzjs has no wrapper for its subset module. */
interface HarfBuzz {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(bytes: number): number;
  hb_blob_create(data: number, length: number, mode: number, userData: 0, destroy: 0): number;
  hb_blob_get_data(blob: number, length: 0): number;
  hb_blob_get_length(blob: number): number;
  hb_blob_destroy(blob: number): void;
  hb_face_create(blob: number, index: number): number;
  hb_face_reference_blob(face: number): number;
  hb_face_destroy(face: number): void;
  hb_set_add(set: number, value: number): void;
  hb_set_clear(set: number): void;
  hb_subset_input_create_or_fail(): number;
  hb_subset_input_keep_everything(input: number): void;
  hb_subset_input_get_flags(input: number): number;
  hb_subset_input_set_flags(input: number, flags: number): void;
  hb_subset_input_glyph_set(input: number): number;
  hb_subset_input_unicode_set(input: number): number;
  hb_subset_input_pin_axis_location(input: number, face: number, tag: number, value: number): number;
  hb_subset_input_destroy(input: number): void;
  hb_subset_or_fail(face: number, input: number): number;
}

const MEMORY_MODE_WRITABLE = 2;
const RETAIN_GLYPH_IDS = 0x2;
/** Without it, Apple's systems draw holes where contours overlap. */
const SET_OVERLAPS_FLAG = 0x10;

const wasmPath = createRequire(import.meta.url).resolve('harfbuzzjs/dist/harfbuzz-subset.wasm');
const wasm = new WebAssembly.Module(readFileSync(wasmPath));

/** Pins every axis. With `glyphs`, the others keep their ids but are left empty. */
export type PinAxes = (position: AxisPosition, glyphs?: readonly number[]) => Tables;

/** Each font gets a heap of its own, so one that exhausts or corrupts it cannot harm the next. */
export function openVariableFont(font: Buffer): PinAxes {
  const hb = new WebAssembly.Instance(wasm).exports as unknown as HarfBuzz;
  hb._initialize();
  const heap = Buffer.from(hb.memory.buffer);
  const data = hb.malloc(font.length);
  if (!data) throw new Error("it does not fit in HarfBuzz's 65 MiB of memory");
  font.copy(heap, data);
  const face = hb.hb_face_create(hb.hb_blob_create(data, font.length, MEMORY_MODE_WRITABLE, 0, 0), 0);

  return (position, glyphs) => {
    const input = hb.hb_subset_input_create_or_fail();
    hb.hb_subset_input_keep_everything(input);
    const flags = hb.hb_subset_input_get_flags(input) | RETAIN_GLYPH_IDS | SET_OVERLAPS_FLAG;
    hb.hb_subset_input_set_flags(input, flags);
    for (const [tag, value] of Object.entries(position)) {
      hb.hb_subset_input_pin_axis_location(input, face, Buffer.from(tag, 'latin1').readUInt32BE(), value);
    }
    if (glyphs) {
      const wanted = hb.hb_subset_input_glyph_set(input);
      hb.hb_set_clear(hb.hb_subset_input_unicode_set(input));
      hb.hb_set_clear(wanted);
      for (const glyph of glyphs) hb.hb_set_add(wanted, glyph);
    }

    const result = hb.hb_subset_or_fail(face, input);
    hb.hb_subset_input_destroy(input);
    const blob = result && hb.hb_face_reference_blob(result);
    const length = blob && hb.hb_blob_get_length(blob);
    if (!length) throw new Error('HarfBuzz cannot read it, or ran out of its 65 MiB of memory');
    const start = hb.hb_blob_get_data(blob, 0);
    const instance = Buffer.from(heap.subarray(start, start + length));
    hb.hb_blob_destroy(blob);
    hb.hb_face_destroy(result);
    return readTables(instance);
  };
}
