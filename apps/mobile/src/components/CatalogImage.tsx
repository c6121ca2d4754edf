import { resolveUrl } from '@letterloft/catalog';
import { Image, type ImageStyle } from 'expo-image';
import { createContext, use, useState, type ReactNode } from 'react';

export const CatalogHostContext = createContext({ manifestUrl: '', reachable: true });

interface Props {
  /** Relative to the manifest. */
  url: string;
  /** Empty where the text beside the image says the same. */
  description?: string;
  /** Undefined keeps the image's own colours. */
  tint: string | undefined;
  style: ImageStyle;
  /** Shown when the image fails, or is not cached while offline. */
  fallback: ReactNode;
}

export function CatalogImage({ url, description = '', tint, style, fallback }: Props): ReactNode {
  const { manifestUrl, reachable } = use(CatalogHostContext);
  // A failure holds for one address and one state of the connection, so a recycled cell and a reconnection try again.
  const attempt = `${reachable} ${url}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt === attempt) return fallback;
  if (failedAttempt !== undefined) setFailedAttempt(undefined);
  return (
    <Image
      source={resolveUrl(manifestUrl, url)}
      recyclingKey={url}
      accessible={description !== ''}
      accessibilityLabel={description}
      tintColor={tint}
      contentFit="contain"
      cachePolicy="memory-disk"
      loading="eager"
      draggable={false}
      onError={() => setFailedAttempt(attempt)}
      style={style}
    />
  );
}
