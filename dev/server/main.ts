import { chooseFontFolder } from './font-folder';
import { createMetro } from './metro';
import { parseOptions, USAGE, type Options } from './options';
import { startServer } from './server';
import { ensureStarterCatalog, STARTER_CATALOG_DIR } from './starter-catalog';

function fail(message: string): never {
  console.error(message.replaceAll('\n', ' '));
  process.exit(1);
}

async function run({ port, catalogDir, fontsDir }: Options): Promise<void> {
  const fontFolder = chooseFontFolder(fontsDir);
  const metro = await createMetro();
  // The port is taken before the slow work, so that a clash shows at once. An early visitor waits.
  const { url } = await startServer({
    port,
    fontFolder,
    catalogDir: catalogDir ?? STARTER_CATALOG_DIR,
    app: metro,
    intercept: (_request, _response, next) => ready.then(() => next()),
  }).catch(({ code }: NodeJS.ErrnoException) =>
    fail(
      `Port ${port} ${code === 'EADDRINUSE' ? 'is in use' : 'cannot be opened'}. Choose another with npm run dev -- --port N.`,
    ),
  );

  console.log(catalogDir ? 'Bundling the app…' : 'Preparing the starter catalog and bundling the app…');
  const ready: Promise<unknown> = Promise.all([
    metro.start(() => fail('Metro has stopped.')),
    catalogDir ?? ensureStarterCatalog(),
  ]);
  await ready;
  console.log(`\nLetterloft is running at ${url}`);
  console.log(`Fonts are ${fontFolder.savesOnly ? 'saved to' : 'installed in'} ${fontFolder.dir}`);
  console.log('Press Ctrl-C to stop.');
}

// A signal's own ending would skip the exit handlers, which stop Metro and free the catalog's lock.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) console.log(USAGE);
  else await run(options);
} catch (error) {
  fail((error as Error).message);
}
