import { beforeEach, expect, it } from 'vitest';
import { sampleManifest } from '../../../../../packages/catalog/test/sample-manifest';
import { selectManifest } from '../catalog';
import { analyticsToggled, DEFAULT_PREFS, sampleTextChanged, searchUsed } from '../prefs';
import { createFakePhone, fakeClock, settle } from './fake-phone';

beforeEach(fakeClock);

const PREFS = {
  uiLanguage: 'he',
  sampleText: 'שלום',
  sampleSize: 72,
  analyticsEnabled: true,
  recentQueries: ['serif'],
  permissionExplained: true,
  usageExplained: true,
};

async function launchOffline({ prefs, catalog }) {
  const phone = createFakePhone();
  phone.fetch.mockRejectedValue(new Error('Offline'));
  await phone.storage.setItem('prefs', prefs ?? JSON.stringify({ format: 1, data: PREFS }));
  await phone.documents.write(
    'catalog/manifest.json',
    catalog ?? JSON.stringify({ format: 1, data: { manifest: sampleManifest(), conditions: {} } }),
  );
  const state = (await phone.launch()).getState();
  return { prefs: state.prefs, manifest: selectManifest(state) };
}

it('opens preferences and a cached catalog of format 1 whole', async () => {
  expect(await launchOffline({})).toEqual({ prefs: PREFS, manifest: sampleManifest() });
});

it('resets only the entry that cannot be read', async () => {
  expect(await launchOffline({ prefs: '{"for' })).toEqual({
    prefs: DEFAULT_PREFS,
    manifest: sampleManifest(),
  });
  expect(await launchOffline({ catalog: '{"format":1,"data":{}}' })).toEqual({
    prefs: PREFS,
    manifest: undefined,
  });
});

it('resets only the preference that cannot be read', async () => {
  const { prefs } = await launchOffline({
    prefs: JSON.stringify({ format: 1, data: { ...PREFS, sampleSize: 'big' } }),
  });
  expect(prefs).toEqual({ ...PREFS, sampleSize: 36 });
});

it('sends no event until asked to, and then none with the user’s words', async () => {
  const phone = createFakePhone();
  const store = await phone.launch();
  const use = () => [searchUsed('secret'), sampleTextChanged('secret')].forEach(store.dispatch);
  use();
  await settle();
  expect(phone.analytics.track).not.toHaveBeenCalled();

  store.dispatch(analyticsToggled(true));
  use();
  store.dispatch(analyticsToggled(false));
  use();
  await settle();
  expect(phone.analytics.track.mock.calls).toEqual([[{ name: 'searchUsed' }]]);
});
