import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { IconSource } from '../../components/Icon';
import type { Tone } from '../../theme';
import type { NoteSource } from '../types';

export const SOURCE_APPEARANCE: Record<
  NoteSource,
  { icon: IconSource; tone: Tone }
> = {
  voice: { icon: Mic, tone: 'primary' },
  scan: { icon: ScanText, tone: 'secondary' },
  import: { icon: Images, tone: 'tertiary' },
};
