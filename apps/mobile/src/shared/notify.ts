import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

export interface Notice {
  tone: 'success' | 'info' | 'warning' | 'error';
  title: string;
  description?: string;
}

export function notify({ tone, title, description }: Notice): void {
  toast[tone](title, { description });
  // A toast is a live region, which VoiceOver does not have.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibility(`${title} ${description ?? ''}`);
}
