import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '../../components/Announcement';
import { Banner } from '../../components/Banner';
import { useCatalogFault, useCatalogPresence } from '../../hooks/use-catalog-status';
import { useWords } from '../../i18n/words';

function useBanner(): ComponentProps<typeof Banner> | undefined {
  const { t } = useWords();
  const fault = useCatalogFault();
  if (useCatalogPresence() !== 'present' || !fault) return undefined;
  return fault === 'unreachable'
    ? { icon: 'wifi-off', text: t('catalog.offline') }
    : { icon: 'arrow-up-circle', text: t('catalog.needsUpdate') };
}

export function CatalogBanner(): ReactElement | undefined {
  const banner = useBanner();
  return banner && <Banner {...banner} />;
}

/** Every screen shows the banner, and this says it once for all of them. */
export function CatalogAnnouncement(): null {
  useAnnouncement(useBanner()?.text ?? '');
  return null;
}
