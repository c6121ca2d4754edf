import { randomUUID } from 'node:crypto';
import { parse } from 'plist';
import { expect, test, vi } from 'vitest';
import { jost, newerJost, spaceMono, type RealFamily } from '../../../test/real-families';
import { fontProfile } from './font-profile';

type Payload = Record<string, unknown>;

function readBack(family: RealFamily, name = family.release.name) {
  const text = fontProfile({ ...family.release, name }, family.fonts, randomUUID);
  return parse(text) as Payload & { PayloadContent: Payload[] };
}

test('holds each font, byte for byte, in a payload of its own', () => {
  const profile = readBack(jost);
  expect(profile).toMatchObject({
    PayloadType: 'Configuration',
    PayloadVersion: 1,
    PayloadDisplayName: 'Jost',
    PayloadContent: ['Jost Regular', 'Jost Italic', 'Jost Bold'].map((Name) => ({
      Name,
      PayloadType: 'com.apple.font',
      PayloadVersion: 1,
    })),
  });
  expect(profile.PayloadContent.map((payload) => payload.Font)).toEqual(jost.fonts);
  for (const key of ['PayloadIdentifier', 'PayloadUUID']) {
    expect(new Set([profile, ...profile.PayloadContent].map((payload) => payload[key])).size).toBe(4);
  }
});

test('a newer version replaces the profile, and another family does not', () => {
  expect(readBack(newerJost).PayloadIdentifier).toBe(readBack(jost).PayloadIdentifier);
  expect(readBack(spaceMono).PayloadIdentifier).not.toBe(readBack(jost).PayloadIdentifier);
});

test.each([
  '</string><key>PayloadRemovalDisallowed</key><true/><key>x</key><string>',
  'Tom & Jerry &amp; "Co" <![CDATA[ ]]> <!-- &#60;',
  'خط 明朝 🖋',
])('the name %j stays text', (name) => {
  const profile = readBack(jost, name);
  expect(profile.PayloadDisplayName).toBe(name);
  expect(profile.PayloadContent[0].Name).toBe(`${name} Regular`);
  expect(Object.keys(profile)).toEqual(Object.keys(readBack(jost)));
});

test('a character that XML cannot hold does not spoil the profile', () => {
  expect(readBack(jost, 'A\u0000B\uD800').PayloadDisplayName).toBe('A?B?');
});

test('needs no Buffer, which phones lack', () => {
  vi.stubGlobal('Buffer', undefined);
  try {
    expect(fontProfile(jost.release, [Uint8Array.of(1, 2, 3)], () => 'id')).toContain('<data>AQID</data>');
  } finally {
    vi.unstubAllGlobals();
  }
});
