import type { ReactElement } from 'react';
import { MARGIN } from '../theme/theme';
import { Directed } from './Directed';
import { Text } from './Text';

/** Licence files wrap near 70 columns, which is ragged on a phone. A shorter line ends on purpose. */
function reflow(text: string): string {
  return text
    .replace(/^[ \t]+|[ \t\r]+$/gm, '')
    .replace(/^[-=]{10,}\n/gm, '')
    .replace(/^(.{50,})\n(?=[^\n])/gm, '$1 ')
    .trim();
}

/** Licences are in English, so they run left to right in any layout. */
export function LegalText({ text }: { text: string }): ReactElement {
  return (
    <Directed direction="ltr" lang="en" style={{ gap: MARGIN }}>
      {reflow(text)
        .split(/\n{2,}/)
        .map((paragraph, index) => (
          <Text key={index} variant="detail" selectable>
            {paragraph}
          </Text>
        ))}
    </Directed>
  );
}
