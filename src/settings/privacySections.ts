import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconSource } from '../components/Icon';
import type { settings } from '../i18n/en/settings';
import type { Device } from '../services/device/types';
import type { Tone } from '../theme';

export interface PrivacyTopic {
  name: keyof typeof settings.privacy.topics;
  icon: IconSource;
  /** Omitted if the topic applies to both platforms. */
  platform?: Device['platform'];
}

interface PrivacySection {
  name: keyof typeof settings.privacy.sections;
  tone: Tone;
  topics: PrivacyTopic[];
}

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    name: 'local',
    tone: 'primary',
    topics: [
      { name: 'voice', icon: Mic },
      { name: 'photos', icon: Image },
      { name: 'library', icon: LibraryBig },
    ],
  },
  {
    name: 'requested',
    tone: 'secondary',
    topics: [
      { name: 'translation', icon: Languages },
      { name: 'sharing', icon: Share2 },
    ],
  },
  {
    name: 'automatic',
    tone: 'tertiary',
    topics: [
      { name: 'iosBackup', icon: Cloud, platform: 'ios' },
      { name: 'androidTransfer', icon: Smartphone, platform: 'android' },
      { name: 'androidScanner', icon: ScanText, platform: 'android' },
      { name: 'purchases', icon: CreditCard },
      { name: 'analytics', icon: ChartColumn },
    ],
  },
];
