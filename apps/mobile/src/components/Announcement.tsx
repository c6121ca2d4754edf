import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text } from 'react-native';

/** Has a phone's screen reader say each new text. A browser's follows the `status` and `alert` roles. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Said by screen readers whenever it changes, and not shown. */
export function Announcement({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Text role="status" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
