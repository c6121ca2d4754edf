import { expect, it } from 'vitest';
import { rememberQuery } from '..';

it('keeps the last ten, newest first', () => {
  expect([...'abcdefghijkl'].reduce((recent, query) => rememberQuery(recent, query), [])).toEqual([
    ...'lkjihgfedc',
  ]);
});

it('moves a repeated query to the front, as it was last typed', () => {
  expect(rememberQuery(['serif', 'opensans'], ' Open  Sans ')).toEqual(['Open Sans', 'serif']);
});

it.each(['', '  ', '('])('does not keep %j', (query) => {
  expect(rememberQuery(['serif'], query)).toEqual(['serif']);
});
