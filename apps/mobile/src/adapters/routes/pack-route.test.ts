import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { acquireAndRegister, createIphone } from '../../../test/fake-phones';
import { fontManagerError } from '../../../test/fakes/fake-ios';
import { jost, newerJost } from '../../../test/real-families';

let phone: ReturnType<typeof createIphone>;
beforeEach(() => void (phone = createIphone()));

const install = () => acquireAndRegister(phone.packRoute(), jost.release);

test('offers the carried version, and nothing of a family that is not carried', () => {
  expect(phone.packRoute().offer(newerJost.release)).toEqual(jost.release);
  expect(phone.packRoute().offer({ ...jost.release, familyId: 'added-later' })).toBeUndefined();
});

describe('registering', () => {
  test('a downloaded file is refused', async () => {
    const outcome = await phone
      .packRoute()
      .registrar.registerFonts(['file:///cache/Jost-Bold.ttf'], jost.release);
    expect(outcome).toEqual({ kind: 'refused' });
  });

  test.each([
    ['an unrecognized format', fontManagerError(103), 'corrupt'],
    ['invalid font data', fontManagerError(104), 'corrupt'],
    ['a missing entitlement', fontManagerError(302), 'refused'],
    ["another domain's code", { ...fontManagerError(104), domain: 'NSPOSIXErrorDomain' }, 'refused'],
  ])('reports %s', async (_, fault, kind) => {
    phone.native.registerAssets = async () => [fault];
    expect(await install()).toEqual({ kind });
  });

  test('a family that iOS ships is built in, with no prompt', async () => {
    phone.native.faults.builtIn = (name) => name === 'Jost-Bold';
    expect(await install()).toEqual({ kind: 'builtIn' });
    expect(phone.user.timesAsked).toBe(0);
  });

  test('a font that is listed but does not load counts as absent, and can be registered again', async () => {
    await install();
    phone.native.locateFonts = async () => [];
    expect(await phone.packRoute().registrar.listRegistered()).toEqual([]);
    expect(await install()).toEqual({ kind: 'ok' });
  });

  test('removing a font in use is refused, and one that has gone is not', async () => {
    phone.native.faults.refuse = true;
    expect(await phone.packRoute().registrar.unregister(jost.names)).toEqual({ kind: 'refused' });
    phone.native.unregisterFonts = async () => [fontManagerError(201)];
    expect(await phone.packRoute().registrar.unregister(jost.names)).toEqual({ kind: 'ok' });
  });
});

describe('fetching', () => {
  afterEach(() => void vi.useRealTimers());

  function stallAfterOneStyle() {
    vi.useFakeTimers();
    phone.appStore.download = vi
      .fn((_url, signal) => new Promise<never>((_, reject) => signal.addEventListener('abort', reject)))
      .mockImplementationOnce(phone.appStore.download as never);
    const cancel = new AbortController();
    const onProgress = vi.fn();
    const onEnd = vi.fn();
    void phone.packRoute().source.acquire(jost.release, cancel.signal, onProgress).then(onEnd);
    return { cancel, onProgress, onEnd };
  }

  test('reports progress, and gives up a minute into a stall', async () => {
    const { onProgress, onEnd } = stallAfterOneStyle();
    await vi.advanceTimersByTimeAsync(59_000);
    expect(onProgress.mock.calls).toEqual([[Math.round(jost.release.totalBytes / 3)]]);
    expect(onEnd).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(2000);
    expect(onEnd).toHaveBeenCalledWith({ kind: 'unreachable' });
  });

  test('stops at once when cancelled', async () => {
    const { cancel, onEnd } = stallAfterOneStyle();
    await vi.advanceTimersByTimeAsync(1000);
    cancel.abort();
    await vi.advanceTimersByTimeAsync(0);
    expect(onEnd).toHaveBeenCalledWith({ kind: 'aborted' });
    expect(vi.getTimerCount()).toBe(0);
  });

  test('tells a full disk from a lost connection', async () => {
    phone.appStore.download = () => Promise.reject(new Error('offline'));
    expect(await install()).toEqual({ kind: 'unreachable' });
    phone.native.faults.outOfSpace = true;
    expect(await install()).toEqual({ kind: 'storage' });
  });

  test('lets go of the pack when it is discarded', async () => {
    await install();
    expect(await phone.native.hashAsset('Jost-Bold')).toBe(jost.release.styles[2].sha256);
    await phone.packRoute().source.discard(jost.release);
    expect(await phone.native.hashAsset('Jost-Bold')).toBeNull();
  });
});
